import { createKycFormData, EMPTY_APPLICANT } from './kycDraft';

const PHOTO = { uri: 'file:///photo.jpg', uploadPart: new Blob([]) };
const PHOTOS = {
  idFrontImage: PHOTO,
  idAngledImage: PHOTO,
  idBackImage: PHOTO,
  selfieImage: PHOTO,
};

test.each(['driversLicense', 'residenceCard'] as const)(
  'uploads the back of a %s',
  (documentType) => {
    const formData = createKycFormData({
      applicant: EMPTY_APPLICANT,
      documentType,
      photos: PHOTOS,
    });

    expect(formData.getAll('idBackImage')).toHaveLength(1);
  }
);

test('never uploads the back of a My Number card', () => {
  const formData = createKycFormData({
    applicant: EMPTY_APPLICANT,
    documentType: 'myNumberCard',
    photos: PHOTOS,
  });

  expect(formData.getAll('idBackImage')).toHaveLength(0);
});
