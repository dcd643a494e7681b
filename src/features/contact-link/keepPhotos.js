// Copies contacts' thumbnails into the app's storage, where they outlast the contact.

/** Returns the copy's name. A photo that cannot be read must not cost the owner the birthday. */
export async function keepPhoto(photoUri, { photos, reportError }) {
  if (photoUri === null) return null;
  try {
    return await photos.keep(photoUri);
  } catch (error) {
    reportError(error);
    return null;
  }
}

/** Takes `{ event, photoUri }` pairs. An event whose photo is unchanged comes back as it was. */
export async function keepPhotos(entries, services, onProgress) {
  const events = [];
  for (const { event, photoUri } of entries) {
    const contactPhotoUri = (await keepPhoto(photoUri, services)) ?? event.contactPhotoUri;
    events.push(contactPhotoUri === event.contactPhotoUri ? event : { ...event, contactPhotoUri });
    onProgress?.(events.length / entries.length);
  }
  return events;
}
