package main

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"time"

	"filippo.io/age"
	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"covestly/internal/config"
)

const (
	keyFileName      = "development-keys.json"
	redisPingTimeout = 3 * time.Second
)

type settings struct {
	config.Config
	RateLimitMultiplier int `env:"RATE_LIMIT_MULTIPLIER" envDefault:"1"`
}

// loadSettings reads the environment over the development defaults.
func loadSettings() (settings, error) {
	environment := env.ToMap(os.Environ())
	storage, err := config.Load[config.Storage](environment)
	if err != nil {
		return settings{}, err
	}
	keys, err := loadKeys(storage.DataDirectory)
	if err != nil {
		return settings{}, fmt.Errorf("load development keys: %w", err)
	}

	variables := map[string]string{
		"REDIS_URL":          "redis://127.0.0.1:6379",
		"METRICS_ADDRESS":    "127.0.0.1:0",
		"PASSWORD_HASH_COST": "8",
		"SUPPORT_EMAIL":      "support@example.com",
		"TERMS_URL":          "https://example.com/terms",
		"PRIVACY_POLICY_URL": "https://example.com/privacy",
	}
	maps.Copy(variables, keys)
	maps.Copy(variables, environment)
	return config.Load[settings](variables)
}

// loadKeys returns the secret variables of dataDirectory, and generates them on the first start.
func loadKeys(dataDirectory string) (map[string]string, error) {
	path := filepath.Join(dataDirectory, keyFileName)
	content, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		content, err = createKeyFile(path)
	}
	if err != nil {
		return nil, err
	}
	var keys map[string]string
	err = json.Unmarshal(content, &keys)
	return keys, err
}

func createKeyFile(path string) ([]byte, error) {
	identity, err := age.GenerateX25519Identity()
	if err != nil {
		return nil, err
	}
	content, err := json.Marshal(map[string]string{
		"SECRET_KEY":          rand.Text() + rand.Text(),
		"FILE_ENCRYPTION_KEY": identity.String(),
	})
	if err != nil {
		return nil, err
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return nil, err
	}
	return content, os.WriteFile(path, content, 0o600)
}

func pingRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("REDIS_URL must be a URL such as redis://127.0.0.1:6379: %w", err)
	}
	client := redis.NewClient(options)
	ctx, cancel := context.WithTimeout(ctx, redisPingTimeout)
	defer cancel()
	if err := errors.Join(client.Ping(ctx).Err(), client.Close()); err != nil {
		return fmt.Errorf("no answer from Redis at %s (%w); start it with `redis-server`, or set REDIS_URL", options.Addr, err)
	}
	return nil
}
