package main

import (
	"bytes"
	"context"
	"time"

	"gorm.io/gorm"

	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/file"
)

const dayDuration = 24 * time.Hour

type sampleMessage struct {
	sender, text string
	age          time.Duration
	// quotesPrevious makes the message a reply to the one before it.
	quotesPrevious bool
	drawImage      func() ([]byte, error)
}

// sampleChat is a group's conversation, or alex's direct conversation with peer.
type sampleChat struct {
	groupName, peer string
	// unreadCount is the number of final messages that alex has not read.
	unreadCount int
	messages    []sampleMessage
}

var sampleChats = []sampleChat{
	{groupName: "Multifamily Club", unreadCount: 3, messages: []sampleMessage{
		{sender: "alex", age: 2*dayDuration + time.Hour, text: "Welcome, everyone. One rule: say what your stake is when you share a deal."},
		{sender: "dana", age: dayDuration + 3*time.Hour, text: "Partnerships have until mid-March to send K-1s, and many extend to September."},
		{sender: "dana", age: dayDuration + 3*time.Hour, text: "The instructions are at https://www.irs.gov/instructions/i1065sk1"},
		{sender: "elena", age: dayDuration + 2*time.Hour, text: "So I should plan on filing an extension again?", quotesPrevious: true},
		{sender: "alex", age: dayDuration + time.Hour, text: "I do every year. It costs nothing if you pay the estimate on time."},
		{sender: "elena", age: 22 * time.Minute, text: "Our Tucson building is finally fully leased 🎉"},
		{sender: "priya", age: 18 * time.Minute, text: "Congratulations! That was a long renovation.", quotesPrevious: true},
		{sender: "marcus", age: 6 * time.Minute, text: "Anyone looking at new deals this quarter?"},
	}},
	{peer: "marcus", unreadCount: 1, messages: []sampleMessage{
		{sender: "alex", age: dayDuration + 5*time.Hour, text: "Would you look over the loan terms on a storage fund for me?"},
		{sender: "marcus", age: dayDuration + 4*time.Hour, text: "Sure. Start with the rate cap and when it expires. That is where most of them get hurt."},
		{sender: "alex", age: dayDuration + 4*time.Hour, text: "Good call. I’ll ask the sponsor."},
		{sender: "marcus", age: 29 * time.Minute, text: "Did your K-1 arrive yet?"},
	}},
	{peer: "elena", messages: []sampleMessage{
		{sender: "elena", age: 70 * time.Minute, text: "I have a roofer you might like for the duplex."},
		{sender: "alex", age: 54 * time.Minute, text: "Yes please. What did they charge you?"},
	}},
	{groupName: "Index Investors", messages: []sampleMessage{
		{sender: "tom", age: dayDuration + 4*time.Hour, text: "How often does everyone rebalance?"},
		{sender: "nora", age: dayDuration + 3*time.Hour, text: "Once a year, or when I drift five points."},
		{sender: "alex", age: dayDuration + 2*time.Hour, text: "Rebalanced last week"},
	}},
	{peer: "tom", messages: []sampleMessage{
		{sender: "tom", age: 3*dayDuration + time.Hour, text: "How much do you set aside for repairs on a rental?"},
		{sender: "alex", age: 3*dayDuration + 20*time.Minute, text: "A tenth of the rent, in its own account."},
		{sender: "tom", age: 3 * dayDuration, text: "Thanks, that helps a lot"},
	}},
	{groupName: "Watch Collectors", messages: []sampleMessage{
		{sender: "marcus", age: 8*dayDuration + time.Hour, text: "Lena, is the diver back from its service?"},
		{sender: "lena", age: 8 * dayDuration, drawImage: drawWatch},
	}},
}

func seedChats(ctx context.Context, s *seeder) error {
	for _, sample := range sampleChats {
		if err := seedChat(ctx, s, sample); err != nil {
			return err
		}
	}
	return nil
}

func seedChat(ctx context.Context, s *seeder, sample sampleChat) error {
	conversationID, err := openSampleConversation(ctx, s, sample)
	if err != nil {
		return err
	}
	var previous chat.Message
	for _, message := range sample.messages {
		draft := chat.Draft{
			ConversationID: conversationID,
			SenderID:       s.members[message.sender].ID,
			ClientID:       database.NewID(),
			Text:           message.text,
		}
		if message.quotesPrevious {
			draft.ReplyToMessageID = new(previous.ID)
		}
		if previous, err = insertSampleMessage(ctx, s, draft, message); err != nil {
			return err
		}
		if _, err := s.app.Services.Chat.MarkRead(draft.SenderID, conversationID, previous.SequenceNumber); err != nil {
			return err
		}
	}
	_, err = s.app.Services.Chat.MarkRead(s.members["alex"].ID, conversationID, previous.SequenceNumber-int64(sample.unreadCount))
	return err
}

func openSampleConversation(ctx context.Context, s *seeder, sample sampleChat) (string, error) {
	if sample.groupName != "" {
		return s.groups[sample.groupName].ConversationID, nil
	}
	view, err := s.app.Services.Chat.OpenDirectConversation(ctx, s.members["alex"].ID, s.members[sample.peer].ID)
	return view.ID, err
}

func insertSampleMessage(ctx context.Context, s *seeder, draft chat.Draft, sample sampleMessage) (chat.Message, error) {
	if sample.drawImage != nil {
		content, err := sample.drawImage()
		if err != nil {
			return chat.Message{}, err
		}
		upload, err := s.app.Services.Files.Upload(ctx, draft.SenderID, file.PurposeMessageImage, bytes.NewReader(content))
		if err != nil {
			return chat.Message{}, err
		}
		draft.ImageKey = &upload.Key
	}
	var change chat.Change
	err := s.app.DB.Write(ctx, func(tx *gorm.DB) (err error) {
		change, err = chat.InsertMessage(tx, draft, time.Now().Add(-sample.age))
		return err
	})
	return change.Message, err
}
