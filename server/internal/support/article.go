package support

import (
	"embed"
	"fmt"
	"io/fs"
	"regexp"
	"strings"
)

//go:embed articles/*.md
var articleFiles embed.FS

// articlePathPattern matches articles/ORDER_TOPIC_ID.md.
var articlePathPattern = regexp.MustCompile(`^articles/\d\d_([a-z]+)_([a-z-]+)\.md$`)

// Article is one page of the Help Center.
type Article struct {
	ID           string
	Topic        string
	Title        string
	BodyMarkdown string
	Order        int
}

// loadArticles returns the articles in the order of their file names. A file's first line is its title.
func loadArticles(files fs.FS) ([]Article, error) {
	paths, err := fs.Glob(files, "articles/*.md")
	if err != nil {
		return nil, err
	}
	articles := make([]Article, len(paths))
	for index, path := range paths {
		match := articlePathPattern.FindStringSubmatch(path)
		if match == nil {
			return nil, fmt.Errorf("article path must match %s, got %q", articlePathPattern, path)
		}
		content, err := fs.ReadFile(files, path)
		if err != nil {
			return nil, err
		}
		heading, body, _ := strings.Cut(string(content), "\n")
		title, isHeading := strings.CutPrefix(heading, "# ")
		if !isHeading {
			return nil, fmt.Errorf("first line of %s must be a level-1 heading, got %q", path, heading)
		}
		articles[index] = Article{
			ID:           match[2],
			Topic:        match[1],
			Title:        strings.TrimSpace(title),
			BodyMarkdown: strings.TrimSpace(body),
			Order:        index + 1,
		}
	}
	return articles, nil
}
