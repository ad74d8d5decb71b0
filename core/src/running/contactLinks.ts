import type { DeviceKind } from './navigationLinks';

const SHORTEST_NUMBER = 5;
/** An area code before a slash is shorter than this, and a whole number is not. */
const WHOLE_NUMBER = 7;

/** The first number in a cell, as digits alone: no extension, and none of the codes that a dialler would run. */
export function dialledNumber(phone: string): string | null {
  for (const written of phone.match(/\(?\+?\d[\d\s()./\u2010-\u2015-]*/g) ??
    []) {
    const isInternational = /^\(?(\+|00)/.test(written);
    const dialled = isInternational ? written.replace('(0)', '') : written;
    let number = '';
    for (const part of dialled.split(/[/\n]/))
      if (number.length < WHOLE_NUMBER + (isInternational ? 3 : 0))
        number += part.replace(/[^\d+]/g, '');
    if (number.length >= SHORTEST_NUMBER) return number;
  }
  return null;
}

export function callLink(number: string): string {
  return `tel:${number}`;
}

export function textLink(
  number: string,
  message: string,
  device: DeviceKind
): string {
  // Messages on iOS takes the body after an ampersand, where RFC 5724 has a question mark.
  return `sms:${number}${device === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}`;
}
