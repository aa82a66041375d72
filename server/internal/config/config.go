// Package config reads the server's settings from environment variables.
package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"

	"covestly/internal/ratelimit"
)

const (
	minSecretKeyLength  = 32
	minPasswordHashCost = 4
	maxPasswordHashCost = 16
)

// Storage locates the server's data. Commands that only touch the data need no other setting.
type Storage struct {
	DataDirectory string `env:"DATA_DIRECTORY" envDefault:"data"`
}

// Config holds the settings that every entry point shares.
type Config struct {
	Storage
	Operator
	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:":8080"`
	// AdminAddress serves the operator commands, which find its port in the data directory.
	AdminAddress   string `env:"ADMIN_ADDRESS" envDefault:"127.0.0.1:0"`
	MetricsAddress string `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	// SecretKey is the source of every signing key. Changing it ends all sessions.
	SecretKey string `env:"SECRET_KEY,notEmpty"`
	// FileEncryptionKey is an age identity. Without it the stored files cannot be read.
	FileEncryptionKey string `env:"FILE_ENCRYPTION_KEY,notEmpty"`
	StorageQuotaBytes int64  `env:"STORAGE_QUOTA_BYTES" envDefault:"5368709120"`
	// MinFreeDiskBytes is the free space below which uploads are refused, so that the database can still write.
	MinFreeDiskBytes uint64 `env:"MIN_FREE_DISK_BYTES" envDefault:"268435456"`
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies   []string   `env:"TRUSTED_PROXIES"`
	PasswordHashCost int        `env:"PASSWORD_HASH_COST" envDefault:"12"`
	RateLimits       RateLimits `envPrefix:"RATE_LIMIT_"`
}

// RateLimits holds each configurable limit, written as COUNT/PERIOD.
type RateLimits struct {
	// AuthPerAddress covers sign-up, sign-in and password reset. It fits a club on one network.
	AuthPerAddress              ratelimit.Rule `env:"AUTH_PER_ADDRESS" envDefault:"600/10m"`
	SignInPerAccount            ratelimit.Rule `env:"SIGN_IN_PER_ACCOUNT" envDefault:"20/10m"`
	PasswordResetPerAccount     ratelimit.Rule `env:"PASSWORD_RESET_PER_ACCOUNT" envDefault:"5/1h"`
	RefreshPerSession           ratelimit.Rule `env:"REFRESH_PER_SESSION" envDefault:"30/1m"`
	ConnectionRequestsPerMember ratelimit.Rule `env:"CONNECTION_REQUESTS_PER_MEMBER" envDefault:"200/24h"`
	GroupsPerMember             ratelimit.Rule `env:"GROUPS_PER_MEMBER" envDefault:"30/24h"`
	GroupInvitesPerMember       ratelimit.Rule `env:"GROUP_INVITES_PER_MEMBER" envDefault:"600/24h"`
	DealsPerMember              ratelimit.Rule `env:"DEALS_PER_MEMBER" envDefault:"30/24h"`
	DealEditsPerMember          ratelimit.Rule `env:"DEAL_EDITS_PER_MEMBER" envDefault:"60/1h"`
	RequestsPerMember           ratelimit.Rule `env:"REQUESTS_PER_MEMBER" envDefault:"1200/1m"`
	MessagesPerMember           ratelimit.Rule `env:"MESSAGES_PER_MEMBER" envDefault:"120/1m"`
	ReportsPerMember            ratelimit.Rule `env:"REPORTS_PER_MEMBER" envDefault:"50/24h"`
	TicketsPerMember            ratelimit.Rule `env:"TICKETS_PER_MEMBER" envDefault:"10/1h"`
	ExportsPerMember            ratelimit.Rule `env:"EXPORTS_PER_MEMBER" envDefault:"10/1h"`
	// SocketFramesPerMember covers every frame but message.send.
	SocketFramesPerMember ratelimit.Rule `env:"SOCKET_FRAMES_PER_MEMBER" envDefault:"1200/1m"`
}

// Load parses environment into the settings struct T, and names every missing variable at once.
func Load[T any](environment map[string]string) (T, error) {
	return env.ParseAsWithOptions[T](env.Options{Environment: environment})
}

// Validate checks the ranges that parsing does not.
func (c Config) Validate() error {
	errs := []error{c.validateAddresses()}
	if address, err := netip.ParseAddrPort(c.AdminAddress); err != nil || !address.Addr().IsLoopback() {
		errs = append(errs, fmt.Errorf("ADMIN_ADDRESS must be a loopback IP address and a port, such as 127.0.0.1:0, got %q", c.AdminAddress))
	}
	if len(c.SecretKey) < minSecretKeyLength {
		errs = append(errs, fmt.Errorf("SECRET_KEY must have at least %d characters, got %d",
			minSecretKeyLength, len(c.SecretKey)))
	}
	if c.PasswordHashCost < minPasswordHashCost || c.PasswordHashCost > maxPasswordHashCost {
		errs = append(errs, fmt.Errorf("PASSWORD_HASH_COST must be between %d and %d, got %d",
			minPasswordHashCost, maxPasswordHashCost, c.PasswordHashCost))
	}
	return errors.Join(errs...)
}

// DeriveKey returns a 32-byte key for purpose. Keys of different purposes are independent.
func (c Config) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(c.SecretKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}
