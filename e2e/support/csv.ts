import { readFile } from 'node:fs/promises';

export const openImport = async (phone, installation?) => {
  await phone.openApp(installation);
  await phone.tapButton('Settings');
  await phone.tapButton('Import from CSV');
};

/** `content` is a buffer, a text or a list of lines. */
export const chooseFile = async (phone, content, name = 'shaves.csv') => {
  const buffer = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.tapButton(/^(Choose a|Choose another|Next) file$/);
  await (await chooserPromise).setFiles({ name, mimeType: 'text/csv', buffer });
};

export const exportFile = async (phone, buttonName) => {
  const downloadPromise = phone.page.waitForEvent('download');
  await phone.tapButton(buttonName);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
};
