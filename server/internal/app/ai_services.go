package app

import (
	"covestly/internal/aijob"
	"covestly/internal/llm"
	"covestly/internal/plan"
	"covestly/internal/queue"
	"covestly/internal/valuation"
)

// buildAIServices needs the hub, the notifications and the files.
func (a *App) buildAIServices(redisURL string, model llm.Model) error {
	taskQueue, err := queue.New(redisURL, a.logger)
	if err != nil {
		return err
	}
	dependencies := aijob.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Logger:        a.logger,
		Model:         model,
		Queue:         taskQueue,
		Hub:           a.Services.Hub,
		Notifications: a.Services.Notifications,
	}
	a.Services.Plans = plan.NewService(dependencies)
	a.Services.Valuations = valuation.NewService(dependencies, a.Services.Files)

	a.addWorker("task queue", taskQueue.Run)
	a.addPeriodicJob("plan recovery", aijob.RecoveryInterval, a.Services.Plans.RecoverPending)
	a.addPeriodicJob("valuation recovery", aijob.RecoveryInterval, a.Services.Valuations.RecoverPending)
	return nil
}
