// Package operator holds the moderation commands, which call the running server.
package operator

import (
	"context"
	"fmt"
	"io"

	"github.com/urfave/cli/v3"

	"covestly/internal/admin"
	"covestly/internal/database"
	"covestly/internal/moderation"
)

// clientAction is the action of a command that has found the server.
type clientAction func(ctx context.Context, command *cli.Command, client *admin.Client) error

// NewCommands returns the commands for the server that runs on dataDirectory.
func NewCommands(dataDirectory string) []*cli.Command {
	bindClient := func(argumentCount int, action clientAction) cli.ActionFunc {
		return func(ctx context.Context, command *cli.Command) error {
			if command.NArg() != argumentCount {
				return fmt.Errorf("usage: %s [options] %s", command.FullName(), command.ArgsUsage)
			}
			client, err := admin.NewClient(dataDirectory)
			if err != nil {
				return err
			}
			return action(ctx, command, client)
		}
	}
	return []*cli.Command{
		{Name: "reports", Usage: "review members' reports", Commands: []*cli.Command{
			{
				Name: "list", Usage: "list the open reports, oldest first", Action: bindClient(0, listReports),
				Flags: append(newPageFlags(), &cli.BoolFlag{Name: "resolved", Usage: "list the resolved reports instead"}),
			},
			{
				Name: "show", Usage: "print a report with its copy", ArgsUsage: "REPORT_ID", Action: bindClient(1, showReport),
				Flags: []cli.Flag{&cli.StringFlag{Name: "output-directory", Usage: "save the report's files, decrypted, in `DIRECTORY`"}},
			},
			{
				Name: "resolve", Usage: "close a report", ArgsUsage: "REPORT_ID", Flags: newAnnotationFlags(),
				Action: bindClient(1, applyAction(moderation.ActionResolve, "Resolved the report.")),
			},
		}},
		{Name: "content", Usage: "act on members' content", Commands: []*cli.Command{{
			Name: "remove", Usage: "delete a message, group or deal, or clear a member's profile",
			ArgsUsage: "message|group|deal|member ID", Flags: newAnnotationFlags(),
			Action: bindClient(2, applyAction(moderation.ActionRemove, "Removed the content.")),
		}}},
		{Name: "members", Usage: "suspend and reinstate members", Commands: []*cli.Command{
			{
				Name: "suspend", Usage: "sign a member out everywhere and refuse their sign-in",
				ArgsUsage: "HANDLE|EMAIL|ID", Flags: newAnnotationFlags(),
				Action: bindClient(1, applyAction(moderation.ActionSuspend, "Suspended the member.")),
			},
			{
				Name: "reinstate", Usage: "lift a suspension", ArgsUsage: "HANDLE|EMAIL|ID", Flags: newAnnotationFlags(),
				Action: bindClient(1, applyAction(moderation.ActionReinstate, "Reinstated the member.")),
			},
		}},
		{Name: "tickets", Usage: "read support tickets", Commands: []*cli.Command{
			{Name: "list", Usage: "list the tickets, newest first", Flags: newPageFlags(), Action: bindClient(0, listTickets)},
		}},
		{Name: "actions", Usage: "read the record of moderation", Commands: []*cli.Command{
			{Name: "list", Usage: "list the actions, newest first", Flags: newPageFlags(), Action: bindClient(0, listActions)},
		}},
	}
}

func newPageFlags() []cli.Flag {
	return []cli.Flag{
		&cli.IntFlag{Name: "limit", Value: database.DefaultPageLimit, Usage: "print at most `COUNT` entries"},
		&cli.StringFlag{Name: "cursor", Usage: "continue a list from `CURSOR`"},
	}
}

func newAnnotationFlags() []cli.Flag {
	return []cli.Flag{
		&cli.StringFlag{Name: "note", Required: true, Usage: "the `REASON` to record; no member sees it"},
		&cli.StringFlag{Name: "operator", Required: true, Sources: cli.EnvVars("SUDO_USER", "USER"), Usage: "the `NAME` to record"},
	}
}

// applyAction takes the arguments [TYPE] ID.
func applyAction(kind moderation.ActionKind, confirmation string) clientAction {
	return func(ctx context.Context, command *cli.Command, client *admin.Client) error {
		arguments := command.Args().Slice()
		target := moderation.Target{TargetID: arguments[len(arguments)-1]}
		if len(arguments) > 1 {
			target.TargetType = moderation.TargetType(arguments[0])
		}
		annotation := moderation.Annotation{Operator: command.String("operator"), Note: command.String("note")}
		if err := client.ApplyAction(ctx, admin.ActionRequest{Kind: kind, Target: target, Annotation: annotation}); err != nil {
			return err
		}
		return writeOutput(command, confirmation+"\n")
	}
}

func getPageRequest(command *cli.Command) database.PageRequest {
	return database.PageRequest{Cursor: command.String("cursor"), Limit: command.Int("limit")}
}

func writeOutput(command *cli.Command, text string) error {
	_, err := io.WriteString(command.Root().Writer, text)
	return err
}
