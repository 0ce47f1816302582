// expo-localization knows neither of these in every browser.
export const decimalMark: ',' | '.' = (1.5).toLocaleString().includes(',') ? ',' : '.';
export const uses24Hours: boolean = !new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions().hour12;
