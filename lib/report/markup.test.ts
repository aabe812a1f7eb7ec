import { html } from './markup';

it('escapes interpolated text', () => {
  expect(html`${`<b title="x">é & '李'</b>`}`.source).toBe(
    '&lt;b title=&quot;x&quot;&gt;é &amp; &#39;李&#39;&lt;/b&gt;',
  );
});

it('escapes nested markup only once', () => {
  expect(html`${[html`<i>${'&'}</i>`, '<']}`.source).toBe('<i>&amp;</i>&lt;');
});

it('renders 0 but not false or null', () => {
  expect(html`${false}${0}${null}`.source).toBe('0');
});
