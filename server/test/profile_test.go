package test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

func (m *member) updateProfile(changes object) openapi.CurrentUser {
	m.server.t.Helper()
	return decodeBody[openapi.CurrentUser](m.patch("/users/me", changes), http.StatusOK)
}

func TestUpdateProfile_StoresNormalizedText(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	updated := alex.updateProfile(object{
		"displayName": " Jose\u0301\n Rivera ",
		"handle":      " @Jose_R ",
		"aboutMe":     "\uFEFFLandlord.\r\nEngineer.\r\n",
		"interests":   []string{" Real estate", "real ESTATE", "Cars"},
	})

	assert.Equal(t, "José Rivera", updated.DisplayName)
	assert.Equal(t, "jose_r", updated.Handle)
	assert.Equal(t, "Landlord.\nEngineer.", updated.AboutMe)
	assert.Equal(t, []string{"Real estate", "Cars"}, updated.Interests)
	assert.Equal(t, updated, decodeBody[openapi.CurrentUser](alex.get("/users/me"), http.StatusOK))
}

func TestUpdateProfile_KeepsAbsentFields(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	before := alex.updateProfile(object{"aboutMe": "Landlord", "interests": []string{"Cars"}, "photoKey": alex.uploadPhoto("profile_photo")})

	assert.Equal(t, before, alex.updateProfile(object{}))
}

func TestUpdateProfile_ClearsOptionalFields(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.updateProfile(object{"aboutMe": "Landlord", "interests": []string{"Cars"}, "photoKey": alex.uploadPhoto("profile_photo")})

	alex.updateProfile(object{"aboutMe": "", "interests": []string{}, "photoKey": nil})

	assert.Equal(t, alex.getSession().User, decodeBody[openapi.CurrentUser](alex.get("/users/me"), http.StatusOK))
}

func TestUpdateProfile_RefusesTakenHandle(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, elena := server.signUp("Alex Rivera"), server.signUp("Elena Soto")

	alex.patch("/users/me", object{"handle": strings.ToUpper(elena.handle)}).requireProblem(http.StatusConflict, "handle_taken")
}

func TestUpdateProfile_NamesInvalidField(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.patch("/users/me", object{"handle": "@ab"}).requireFieldError("handle", "too_short")
	alex.patch("/users/me", object{"handle": "alex.r"}).requireFieldError("handle", "invalid")
	alex.patch("/users/me", object{"aboutMe": strings.Repeat("a", 1001)}).requireFieldError("aboutMe", "too_long")
	alex.patch("/users/me", object{"interests": slices.Repeat([]string{"Cars"}, 11)}).requireFieldError("interests", "too_long")
	alex.patch("/users/me", object{"interests": []string{"Cars", " "}}).requireFieldError("interests.1", "too_short")
}

func TestUpdateProfile_IgnoresUndeclaredFields(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	updated := alex.updateProfile(object{"nickname": "!", "email": "other@example.com"})

	assert.Equal(t, alex.getSession().User, updated)
}

func TestUpdateProfile_AcceptsCurrentPhotoAgain(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	photoKey := alex.uploadPhoto("profile_photo")
	alex.updateProfile(object{"photoKey": photoKey})

	updated := alex.updateProfile(object{"photoKey": photoKey})

	require.NotNil(t, updated.Photo)
	assert.Equal(t, photoKey, updated.Photo.Key)
}

func TestUpdateProfile_RefusesPhotoOfAnotherMember(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, elena := server.signUp("Alex Rivera"), server.signUp("Elena Soto")

	response := alex.patch("/users/me", object{"photoKey": elena.uploadPhoto("profile_photo")})

	response.requireProblem(http.StatusUnprocessableEntity, "file_unavailable")
}
