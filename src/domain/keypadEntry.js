import Big from 'big.js';

import { findQuantityError, PIECE_UNIT } from './quantity';

/**
 * @typedef {object} KeypadEntry
 * @property {string} expression Numbers joined by '+' and '*', such as '3*12+0.5'.
 * @property {boolean} isEdited False until the first key, which replaces the expression if it is a digit.
 */

const OPERATOR_PATTERN = /[+*]/;
const TRAILING_OPERATOR_PATTERN = /[+*]$/;

/** @returns {KeypadEntry} */
export function createEntry(quantity) {
  return { expression: String(quantity ?? ''), isEdited: false };
}

export function hasOperator({ expression }) {
  return OPERATOR_PATTERN.test(expression);
}

function appendOperator(expression, operator) {
  return expression === ''
    ? ''
    : expression.replace(TRAILING_OPERATOR_PATTERN, '') + operator;
}

function appendToOperand(operand, key) {
  if (key === '.' || key === ',') {
    return operand.endsWith('.') ? operand : `${operand || '0'}.`;
  }
  return (operand + key).replace(/^0+(?=\d)/, '');
}

function editExpression({ expression, isEdited }, key) {
  switch (key) {
    case 'Clear':
      return '';
    case 'Backspace':
      return expression.slice(0, -1);
    case '+':
    case '*':
      return appendOperator(expression, key);
    default:
      return (isEdited ? expression : '').replace(/[\d.]*$/, operand =>
        appendToOperand(operand, key),
      );
  }
}

/** `key` is one or more digits, '.', ',', '+', '*', 'Backspace' or 'Clear'. */
export function applyKey(entry, key) {
  return { expression: editExpression(entry, key), isEdited: true };
}

function calculateExpression(expression) {
  const multiplyFactors = term =>
    term.split('*').reduce((product, factor) => product.times(factor), Big(1));

  return expression
    .replace(TRAILING_OPERATOR_PATTERN, '')
    .split('+')
    .reduce((sum, term) => sum.plus(multiplyFactors(term)), Big(0))
    .toNumber();
}

function findExpressionError(expression, unit) {
  // Ignoring a decimal sign would turn 1.5 into 15, and reading it would turn 1,000 into 1.
  if (unit === PIECE_UNIT && expression.includes('.')) {
    return 'notWhole';
  }
  if (/\.\d+\./.test(expression)) {
    return 'repeatedDecimalSign';
  }
  return findQuantityError(calculateExpression(expression), unit);
}

/** Returns `{quantity, error}`. `quantity` is null if the entry is blank or has an error. */
export function evaluateEntry({ expression }, unit) {
  if (expression === '') {
    return { quantity: null, error: null };
  }
  const error = findExpressionError(expression, unit);
  return { quantity: error ? null : calculateExpression(expression), error };
}
