export const fileErrors = {
  file_too_large: 'This file is larger than 20 MB. Choose a smaller one.',
  file_type_not_allowed: 'Only PDF, Office and image files are accepted.',
  file_not_image: 'This file is not an image.',
  file_unavailable: 'The uploaded file has expired. Attach it again.',
};
