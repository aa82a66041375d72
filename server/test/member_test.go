package test

import (
	"net/http"
	"strconv"
	"sync"
	"time"

	"github.com/google/uuid"

	"covestly/internal/openapi"
)

const (
	testPassword = "correct horse battery"
	// tokenRefreshAge is just under an access token's lifetime.
	tokenRefreshAge = 14 * time.Minute
)

// member is a signed-in device. Like the app, it refreshes its tokens as the clock advances.
type member struct {
	*client
	id     string
	email  string
	handle string

	mutex    sync.Mutex
	session  openapi.AuthSession
	issuedAt time.Time
}

// signUp creates an account with a unique email address and testPassword.
func (s *testServer) signUp(displayName string) *member {
	s.t.Helper()
	body := object{"email": uuid.NewString() + "@example.com", "password": testPassword, "displayName": displayName}
	return s.newMember(decodeBody[openapi.AuthSession](s.newVisitor().post("/auth/signup", body), http.StatusCreated))
}

func signUpMembers(server *testServer, count int) []*member {
	members := make([]*member, count)
	for index := range members {
		members[index] = server.signUp("Member " + strconv.Itoa(index))
	}
	return members
}

// signIn starts another session of an account that signUp created.
func (s *testServer) signIn(email string) *member {
	s.t.Helper()
	body := object{"email": email, "password": testPassword}
	return s.newMember(decodeBody[openapi.AuthSession](s.newVisitor().post("/auth/login", body), http.StatusOK))
}

func (s *testServer) newMember(session openapi.AuthSession) *member {
	m := &member{
		id:       session.User.ID,
		email:    session.User.Email,
		handle:   session.User.Handle,
		session:  session,
		issuedAt: s.clock.Now(),
	}
	m.client = &client{server: s, getAccessToken: func() string { return m.getSession().AccessToken }}
	return m
}

func (m *member) getSession() openapi.AuthSession {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.server.clock.Since(m.issuedAt) >= tokenRefreshAge {
		m.session = decodeBody[openapi.AuthSession](m.server.refreshSession(m.session.RefreshToken), http.StatusOK)
		m.issuedAt = m.server.clock.Now()
	}
	return m.session
}

func (m *member) signOut() {
	m.server.t.Helper()
	m.post("/auth/logout", object{"refreshToken": m.getSession().RefreshToken}).requireStatus(http.StatusNoContent)
}

func (s *testServer) refreshSession(refreshToken string) *response {
	s.t.Helper()
	return s.newVisitor().post("/auth/refresh", object{"refreshToken": refreshToken})
}
