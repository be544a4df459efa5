import { createTraditionalConverter } from './traditional-converter';

const convert = createTraditionalConverter({ 汙: '污' });
const scripture = { simplified: '你们要什么？', traditional: '你們要甚麼？' };

test('converts prose to Taiwan standard characters', () => {
  expect(convert('心里想着众人')).toBe('心裡想著眾人');
});

test('applies the correction list to the converted text', () => {
  expect(convert('洗净污秽')).toBe('洗淨污穢');
});

test('takes only the quotation from the traditional edition', () => {
  expect(convert('他问「要什么」，你要什么？', scripture)).toBe('他問「要甚麼」，你要什麼？');
});

test('converts a quotation that the scripture lacks as prose', () => {
  expect(convert('「为什么」', scripture)).toBe('「為什麼」');
});
