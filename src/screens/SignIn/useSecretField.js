import { parseGs1Code } from '../../domain/gs1';
import { parseGtin } from '../../domain/gtin';
import { parseScanText } from '../../domain/scanText';
import { useScannableField } from '../../scanner/useScannableField';

// A password manager types as fast as a scanner, so the timing alone does not identify a label.
function isProductBarcode(code) {
  const { data } = parseScanText(code);
  return Boolean(parseGtin(data) ?? parseGs1Code(data));
}

/** Returns the props of a field whose Enter submits `form`, unless it ends the scan of a label. */
export function useSecretField(form, name, missingText) {
  const { error, ...textProps } = form.getFieldProps(name, missingText);
  const inputProps = useScannableField({
    ...textProps,
    onSubmit: form.submitForm,
    isLabelCode: isProductBarcode,
  });
  return { error, ...inputProps };
}
