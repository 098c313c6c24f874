import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { throwTimeout } from '@/testing/FakeApi';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

const PICKED_FILE = { uri: 'file:///cache/1f0c.pdf', name: 'Notes.pdf', sizeBytes: 2048 };
const DOCUMENT = {
  id: 'document-1',
  name: 'Syllabus.pdf',
  course: null,
  path: '/documents/document-1/content',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
  uploadedAt: '2027-02-20T03:00:00Z',
};

async function renderDocuments(pickedFile?) {
  const device = await createTestDevice();
  const { api, services } = device;
  api.setReply('GET /documents', { items: [DOCUMENT], nextCursor: null });
  api.setReply('GET /documents/courses', {
    items: [{ course: null, documentCount: 1, sizeBytes: 2048 }],
  });
  services.files.pickFile.mockResolvedValue(pickedFile);
  await renderApp(device, pickedFile ? '/documents?upload=1' : '/documents');
  return { api, files: services.files };
}

test("a PDF opens in the phone's viewer", async () => {
  const { files } = await renderDocuments();
  await pressControl(/^Syllabus\.pdf/);
  await waitFor(() =>
    expect(files.openFile).toHaveBeenCalledWith(
      'file:///downloads/Syllabus.pdf',
      'application/pdf',
    ),
  );
});

test.each([
  ['Week 1.2', 'Week 1.2.pdf'],
  ['Outline.PDF', 'Outline.PDF'],
])('renaming to %s sends %s', async (typedName, expectedName) => {
  const { api } = await renderDocuments();
  api.setReply('PATCH /documents/document-1', DOCUMENT);
  await pressControl('Options for Syllabus.pdf');
  await pressControl('Rename or move');
  await fillField('Name', typedName);
  await pressControl('Save');
  await screen.findByText('Document saved');
  expect(api.listRequests('PATCH /documents/document-1')[0].body.name).toBe(expectedName);
});

test('a refused type is not sent', async () => {
  const { files } = await renderDocuments({ ...PICKED_FILE, name: 'setup.exe' });
  await screen.findByText('Only PDF, Office and image files are accepted.');
  expect(files.uploadFile).not.toHaveBeenCalled();
});

test('Retry after a lost response repeats the create call without sending the file again', async () => {
  const { api, files } = await renderDocuments(PICKED_FILE);
  api.setReply('POST /documents', jest.fn(() => DOCUMENT).mockImplementationOnce(throwTimeout));
  await pressControl('Upload');
  await pressControl('Retry');
  await screen.findByText('Uploaded to General');
  const [firstRequest, secondRequest] = api.listRequests('POST /documents');
  expect(secondRequest.body).toEqual(firstRequest.body);
  expect(files.uploadFile).toHaveBeenCalledTimes(1);
});
