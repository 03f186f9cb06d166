/* Makes the browser's controls look like a phone's. Phone bundles ignore this file. */

input:focus {
  outline: none;
}

div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
