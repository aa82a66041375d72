package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"covestly/internal/openapi"
)

func newSignUpBody(overrides object) object {
	return mergeObjects(object{"email": "alex@example.com", "password": testPassword, "displayName": "Alex Rivera"}, overrides)
}

func TestSignUp_StartsSessionWithEmptyProfile(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	session := decodeBody[openapi.AuthSession](server.newVisitor().post("/auth/signup", newSignUpBody(nil)), http.StatusCreated)

	expected := openapi.CurrentUser{
		ID:          session.User.ID,
		Email:       "alex@example.com",
		DisplayName: "Alex Rivera",
		Handle:      "alex_rivera",
		Interests:   []string{},
		CreatedAt:   startTime,
	}
	assert.Equal(t, expected, session.User)
	assert.Equal(t, expected, decodeBody[openapi.CurrentUser](server.newClient(session.AccessToken).get("/users/me"), http.StatusOK))
}

func TestSignUp_RefusesTakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	visitor := startServer(t).newVisitor()
	visitor.post("/auth/signup", newSignUpBody(nil)).requireStatus(http.StatusCreated)

	response := visitor.post("/auth/signup", newSignUpBody(object{"email": " ALEX@Example.com "}))

	response.requireProblem(http.StatusConflict, "email_taken")
}

func TestSignUp_DerivesHandleFromDisplayName(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for displayName, expectedPattern := range map[string]string{
		"Zoë O'Brien":             `^zoe_o_brien$`,
		"山田太郎":                    `^member$`,
		strings.Repeat("ab ", 16): `^ab_ab_ab_ab_ab_ab_ab$`,
	} {
		assert.Regexp(t, expectedPattern, server.signUp(displayName).handle)
	}
}

func TestSignUp_SuffixesTakenHandle(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp("Alex Rivera")

	assert.Regexp(t, `^alex_rivera\d+$`, server.signUp("Alex Rivera").handle)
}

func TestSignUp_CountsDisplayNameInCodePoints(t *testing.T) {
	t.Parallel()
	visitor := startServer(t).newVisitor()

	visitor.post("/auth/signup", newSignUpBody(object{"displayName": strings.Repeat("😀", 51)})).
		requireFieldError("displayName", "too_long")
	visitor.post("/auth/signup", newSignUpBody(object{"displayName": strings.Repeat("😀", 50)})).
		requireStatus(http.StatusCreated)
}

func TestSignUp_NamesInvalidField(t *testing.T) {
	t.Parallel()
	visitor := startServer(t).newVisitor()
	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"email", "alex", "invalid"},
		{"email", "alex@localhost", "invalid"},
		{"email", "Alex <alex@example.com>", "invalid"},
		{"email", "alex@example.com\r\nBcc: sam@example.com", "invalid"},
		{"password", "1234567", "too_short"},
		{"password", strings.Repeat("é", 37), "too_long"},
		{"displayName", " A ", "too_short"},
		{"displayName", nil, "required"},
		{"displayName", 42, "invalid"},
	} {
		visitor.post("/auth/signup", newSignUpBody(object{testCase.field: testCase.value})).
			requireFieldError(testCase.field, testCase.expectedCode)
	}
}
