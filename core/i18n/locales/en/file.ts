export const file = {
  categories: {
    pdf: 'PDF',
    text: 'Document',
    spreadsheet: 'Spreadsheet',
    presentation: 'Slides',
    image: 'Image',
  },
  choose: 'Choose file',
  takePhoto: 'Take photo',
  remove: 'Remove {{name}}',
  uploading: 'Uploading · {{percent}}%',
  cancelUpload: 'Cancel upload',
  cameraDenied: 'Allow the camera in your phone’s settings, or choose a file.',
  imageFailed: 'The image could not be shown here.',
  openExternally: 'Open in another app',
};

export const fileErrors = {
  file_too_large: 'This file is larger than 20 MB. Choose a smaller one.',
  file_type_not_allowed: 'Only PDF, Office and image files are accepted.',
  file_not_image: 'This file is not an image.',
  file_unavailable: 'The uploaded file has expired. Attach it again.',
};
