/** The device's zone and language. As on Hermes, only a newly made `Intl` format learns of a change. */

const SystemFormat = Intl.DateTimeFormat;
const formats = new Map<string, Intl.DateTimeFormat>();

export function setZone(timeZone: string, deviceLocale = 'en-GB') {
  Intl.DateTimeFormat = function (locale = deviceLocale, options?: Intl.DateTimeFormatOptions) {
    const key = JSON.stringify([timeZone, locale, options]);
    if (!formats.has(key)) formats.set(key, new SystemFormat(locale, { ...options, timeZone }));
    return formats.get(key);
  } as typeof Intl.DateTimeFormat;
}
