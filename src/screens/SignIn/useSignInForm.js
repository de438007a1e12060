import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectIsSigningIn,
  selectNeedsOneTimeCode,
  selectSignInError,
} from '../../store/session/selectors';
import { resetSignIn, signIn } from '../../store/session/slice';

function listEmptyFields(credentials) {
  // A password can consist of spaces.
  return Object.entries(credentials)
    .filter(([name, text]) => (name === 'password' ? text : text.trim()) === '')
    .map(([name]) => name);
}

/** Holds the typed credentials outside the store, so that the password is gone with the form. */
export function useSignInForm({ tenantHost, username = '' }) {
  const dispatch = useDispatch();
  const isSubmitting = useSelector(selectIsSigningIn);
  const error = useSelector(selectSignInError);
  const needsOneTimeCode = useSelector(selectNeedsOneTimeCode);
  const [values, setValues] = useState({
    tenantHost,
    username,
    password: '',
    oneTimeCode: '',
  });
  const [missingFields, setMissingFields] = useState([]);

  // The one-time-code step needs the password, so a new form cannot continue it.
  useLayoutEffect(() => {
    dispatch(resetSignIn());
  }, [dispatch]);

  function setValue(name, text) {
    setValues(current => ({ ...current, [name]: text }));
    setMissingFields(current => current.filter(field => field !== name));
  }

  function getFieldProps(name, missingText) {
    return {
      value: values[name],
      error: missingFields.includes(name) ? missingText : null,
      onChangeText: text => setValue(name, text),
    };
  }

  function submitForm() {
    const { oneTimeCode, ...credentials } = values;
    if (needsOneTimeCode) {
      credentials.oneTimeCode = oneTimeCode;
    }
    const emptyFields = listEmptyFields(credentials);
    setMissingFields(emptyFields);
    if (emptyFields.length === 0) {
      // The keyboard would cover the progress and the error.
      Keyboard.dismiss();
      dispatch(signIn(credentials));
    }
  }

  function cancelOneTimeCode() {
    setValue('oneTimeCode', '');
    dispatch(resetSignIn());
  }

  return {
    isSubmitting,
    error,
    needsOneTimeCode,
    getFieldProps,
    submitForm,
    cancelOneTimeCode,
  };
}
