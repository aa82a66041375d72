package app

import (
	"context"
	"path/filepath"
	"time"

	"covestly/internal/account"
	"covestly/internal/auth"
	"covestly/internal/blob"
	"covestly/internal/chat"
	"covestly/internal/config"
	"covestly/internal/connection"
	"covestly/internal/deal"
	"covestly/internal/document"
	"covestly/internal/file"
	"covestly/internal/group"
	"covestly/internal/mail"
	"covestly/internal/moderation"
	"covestly/internal/notification"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
	"covestly/internal/signedurl"
	"covestly/internal/support"
	"covestly/internal/user"
)

// buildServices constructs the features, lowest first, and registers their background work.
func (a *App) buildServices(cfg config.Config, dependencies Dependencies, limiters ratelimit.Factory) error {
	hub := realtime.NewHub(a.clock, a.logger)
	a.Services.Hub = hub
	a.addWorker("sockets", func(ctx context.Context) error {
		defer hub.Close()
		hub.RunHeartbeat(ctx)
		return nil
	})

	outbox := mail.NewOutbox(dependencies.Mailer, a.logger)
	a.addWorker("mail", outbox.Run)

	notifications := notification.NewService(a.DB, dependencies.PushSender, a.logger)
	a.Services.Notifications = notifications
	a.addWorker("push", func(ctx context.Context) error {
		notifications.Run(ctx)
		return nil
	})

	blobs, err := blob.OpenStore(filepath.Join(cfg.DataDirectory, blob.DirectoryName), cfg.FileEncryptionKey)
	if err != nil {
		return err
	}
	blobs.SetMinFreeBytes(cfg.MinFreeDiskBytes)
	signer := signedurl.NewSigner(cfg.DeriveKey("signed-url"), a.clock)
	files := file.NewService(a.DB, blobs, signer, a.clock, cfg.StorageQuotaBytes)
	a.Services.Files = files
	a.addPeriodicJob("file cleanup", file.CleanupInterval, files.RemoveDeletedFiles)
	a.addPeriodicJob("orphan scan", file.OrphanScanInterval, files.RemoveOrphanedBlobs)
	a.Services.Documents = document.NewService(a.DB, files, signer, a.clock)

	a.Services.Connections = connection.NewService(connection.Dependencies{
		DB:             a.DB,
		Clock:          a.clock,
		Hub:            hub,
		Notifications:  notifications,
		RequestLimiter: limiters.New(cfg.RateLimits.ConnectionRequestsPerMember),
	})
	a.Services.Chat = chat.NewService(chat.Dependencies{
		DB:             a.DB,
		Clock:          a.clock,
		Hub:            hub,
		Notifications:  notifications,
		MessageLimiter: limiters.New(cfg.RateLimits.MessagesPerMember),
	})
	a.addPeriodicJob("conversation purge", chat.PurgeInterval, a.Services.Chat.PurgeDeletedConversations)
	a.Services.Groups = group.NewService(group.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Hub:           hub,
		Notifications: notifications,
		Connections:   a.Services.Connections,
		CreateLimiter: limiters.New(cfg.RateLimits.GroupsPerMember),
		InviteLimiter: limiters.New(cfg.RateLimits.GroupInvitesPerMember),
	})
	a.addPeriodicJob("group deletion", chat.PurgeInterval, a.Services.Groups.FinishDeletions)
	a.Services.Deals = deal.NewService(deal.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Hub:           hub,
		Chat:          a.Services.Chat,
		Files:         files,
		Signer:        signer,
		CreateLimiter: limiters.New(cfg.RateLimits.DealsPerMember),
		EditLimiter:   limiters.New(cfg.RateLimits.DealEditsPerMember),
	})

	if err := a.buildAIServices(cfg.RedisURL, dependencies.Model); err != nil {
		return err
	}

	a.Services.Users = user.NewService(a.DB)
	a.Services.Auth = auth.NewService(cfg, auth.Dependencies{
		DB:           a.DB,
		Clock:        a.clock,
		Limiters:     limiters,
		Outbox:       outbox,
		OnSessionEnd: hub.CloseSessionSockets,
	})
	a.addPeriodicJob("session expiry", time.Hour, a.Services.Auth.DeleteExpired)
	a.Services.Accounts = account.NewService(account.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Auth:          a.Services.Auth,
		Chat:          a.Services.Chat,
		Files:         files,
		Hub:           hub,
		Signer:        signer,
		ExportLimiter: limiters.New(cfg.RateLimits.ExportsPerMember),
	})
	a.addPeriodicJob("account deletion", chat.PurgeInterval, a.Services.Accounts.FinishDeletions)

	a.Services.Moderation = moderation.NewService(moderation.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Hub:           hub,
		Outbox:        outbox,
		Connections:   a.Services.Connections,
		Chat:          a.Services.Chat,
		Groups:        a.Services.Groups,
		Deals:         a.Services.Deals,
		Plans:         a.Services.Plans,
		Valuations:    a.Services.Valuations,
		ReportLimiter: limiters.New(cfg.RateLimits.ReportsPerMember),
		SupportEmail:  cfg.SupportEmail,
	})
	a.addPeriodicJob("report expiry", time.Hour, a.Services.Moderation.DeleteExpiredReports)

	a.Services.Support, err = support.NewService(cfg.Operator, support.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Logger:        a.logger,
		Mailer:        dependencies.Mailer,
		TicketLimiter: limiters.New(cfg.RateLimits.TicketsPerMember),
	})
	if err != nil {
		return err
	}
	a.addWorker("support mail", a.Services.Support.RunMailDelivery)

	return nil
}
