import { html } from './html';

describe('html', () => {
  it('escapes text and attribute values', () => {
    const text = '"<b>&';

    expect(html`<p title="${text}">${text}</p>`.markup).toBe(
      '<p title="&quot;&lt;b&gt;&amp;">&quot;&lt;b&gt;&amp;</p>',
    );
  });

  it('escapes the strings of an array, and nested templates only once', () => {
    expect(html`${['<', html`<i>${'&'}</i>`]}`.markup).toBe('&lt;<i>&amp;</i>');
  });

  it('omits false and undefined but not 0', () => {
    expect(html`${false}${undefined}${0}`.markup).toBe('0');
  });
});
