/** Phones handle hardware keys for radios and checkboxes themselves. See the web twin. */

export const choiceKeyProps = {};
