package httpapi

import "covestly/internal/openapi"

// toSignedImage signs the URLs of a photo that the caller may see. It returns nil for a nil key.
func (s *Server) toSignedImage(key *string) *openapi.SignedImage {
	if key == nil {
		return nil
	}
	image := s.Files.SignImage(*key)
	return &openapi.SignedImage{Key: image.Key, URL: image.URL, ThumbnailURL: image.ThumbnailURL, ExpiresAt: image.ExpiresAt}
}
