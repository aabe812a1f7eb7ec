/* Text fields draw their own focus border, as on a phone. */
input[type='text'],
input:not([type]),
textarea {
  outline: none;
}
