package operator

import (
	"context"
	"os"
	"path/filepath"

	"github.com/urfave/cli/v3"

	"covestly/internal/admin"
	"covestly/internal/file"
	"covestly/internal/moderation"
)

func listReports(ctx context.Context, command *cli.Command, client *admin.Client) error {
	page, err := client.ListReports(ctx, command.Bool("resolved"), getPageRequest(command))
	if err != nil {
		return err
	}
	return writeOutput(command, formatPage(page, "reports", describeReport))
}

func showReport(ctx context.Context, command *cli.Command, client *admin.Client) error {
	report, err := client.GetReport(ctx, command.Args().First())
	if err != nil {
		return err
	}
	content := entry{heading: "Copy", fields: report.Fields}
	outputDirectory := command.String("output-directory")
	for _, hold := range report.Files {
		description := hold.MimeType + " (save it with --output-directory)"
		if outputDirectory != "" {
			if description, err = saveReportFile(ctx, client, hold, outputDirectory); err != nil {
				return err
			}
		}
		content.addField("File", description)
	}
	return writeOutput(command, describeReport(report).String()+"\n"+content.String())
}

// saveReportFile returns the path that it wrote. No part of the name comes from a member.
func saveReportFile(ctx context.Context, client *admin.Client, hold file.Hold, outputDirectory string) (string, error) {
	content, err := client.ReadReportFile(ctx, hold.ReportID, hold.Key)
	if err != nil {
		return "", err
	}
	if err := os.MkdirAll(outputDirectory, 0o700); err != nil {
		return "", err
	}
	path := filepath.Join(outputDirectory, hold.Key+file.GetExtension(hold.MimeType))
	return path, os.WriteFile(path, content, 0o600)
}

func listTickets(ctx context.Context, command *cli.Command, client *admin.Client) error {
	page, err := client.ListTickets(ctx, getPageRequest(command))
	if err != nil {
		return err
	}
	return writeOutput(command, formatPage(page, "tickets", describeTicket))
}

func listActions(ctx context.Context, command *cli.Command, client *admin.Client) error {
	page, err := client.ListActions(ctx, getPageRequest(command))
	if err != nil {
		return err
	}
	return writeOutput(command, formatPage(page, "actions", describeAction))
}

func describeReport(report moderation.Report) entry {
	result := entry{heading: "Report " + report.ID}
	result.addField("Filed", formatTime(&report.CreatedAt))
	result.addField("Resolved", formatTime(report.ResolvedAt))
	result.addField("Target", formatTarget(report.Target))
	result.addField("Author", formatMember(report.Author))
	result.addField("Reporter", formatMember(report.Reporter))
	result.addField("Reason", report.Reason)
	result.addField("Details", report.Details)
	return result
}

func describeTicket(ticket admin.Ticket) entry {
	result := entry{heading: "Ticket " + ticket.Reference}
	result.addField("Filed", formatTime(&ticket.CreatedAt))
	result.addField("Mailed", formatTime(ticket.MailedAt))
	result.addField("From", "@"+ticket.Handle+" <"+ticket.Email+">")
	result.addField("Subject", ticket.Subject)
	result.addField("Body", ticket.Body)
	return result
}

func describeAction(action moderation.Action) entry {
	result := entry{heading: formatTime(&action.CreatedAt) + " " + string(action.Kind) + " " + formatTarget(action.Target)}
	result.addField("Member", formatMember(action.User))
	result.addField("Operator", action.Operator)
	result.addField("Note", action.Note)
	return result
}
