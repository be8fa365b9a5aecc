export const problem = (name, values) => ({ problem: { key: `problems.${name}`, values } });

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

// Full-width digits are digits. Normalising everything would also turn "3²" into 32.
export const plain = (text) =>
  text
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .trim();

export const characterCount = (text) => [...text].length;

// Turkish pairs İ with i and I with ı, and no one case rule suits every language: all four count as one.
export const caseless = (name) =>
  plain(name)
    .toLowerCase()
    .toUpperCase()
    .replace(/I\u0307/g, 'I')
    .normalize('NFC')
    .replace(/\s+/g, ' ');
