package httpapi

import (
	"context"
	"io"
	"net/http"

	"covestly/internal/document"
	"covestly/internal/openapi"
	"covestly/internal/signedurl"
)

// ListTaxYears implements GET /tax-years.
func (s *Server) ListTaxYears(ctx context.Context, _ openapi.ListTaxYearsRequestObject) (openapi.ListTaxYearsResponseObject, error) {
	taxYears, err := s.Documents.ListTaxYears(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListTaxYears200JSONResponse{Items: taxYears}, nil
}

// GetK1Checklist implements GET /tax-years/{taxYear}/k1-checklist.
func (s *Server) GetK1Checklist(ctx context.Context, request openapi.GetK1ChecklistRequestObject) (openapi.GetK1ChecklistResponseObject, error) {
	checklist, err := s.Documents.GetChecklist(ctx, request.TaxYear)
	if err != nil {
		return nil, err
	}
	missingCount := len(checklist.ListMissingIssuers())
	return openapi.GetK1Checklist200JSONResponse{
		TaxYear:       request.TaxYear,
		ReceivedCount: len(checklist.Items) - missingCount,
		MissingCount:  missingCount,
		Items:         mapSlice(checklist.Items, toK1ChecklistItem),
	}, nil
}

// GetTaxPackageURL implements GET /tax-years/{taxYear}/package-url.
func (s *Server) GetTaxPackageURL(ctx context.Context, request openapi.GetTaxPackageURLRequestObject) (openapi.GetTaxPackageURLResponseObject, error) {
	summary, err := s.Documents.SummarizeTaxPackage(ctx, request.TaxYear)
	if err != nil {
		return nil, err
	}
	signed := s.Documents.SignTaxPackage(getUserID(ctx), request.TaxYear)
	return openapi.GetTaxPackageURL200JSONResponse{
		URL:           signed.Path,
		ExpiresAt:     signed.ExpiresAt,
		FileName:      summary.FileName,
		DocumentCount: summary.DocumentCount,
		MissingCount:  summary.MissingCount,
		SizeBytes:     summary.SizeBytes,
	}, nil
}

// DownloadTaxPackage implements GET /tax-packages/{ownerId}/{taxYear}.
func (s *Server) DownloadTaxPackage(ctx context.Context, request openapi.DownloadTaxPackageRequestObject) (openapi.DownloadTaxPackageResponseObject, error) {
	grant := signedurl.Grant{ExpiresUnixSeconds: request.Params.Expires, Signature: request.Params.Signature}
	taxPackage, err := s.Documents.GetSignedTaxPackage(ctx, request.OwnerID, request.TaxYear, grant)
	if err != nil {
		return nil, err
	}
	return archiveResponse{
		fileName: taxPackage.GetFileName(),
		write:    func(output io.Writer) error { return s.Documents.WriteTaxPackage(ctx, taxPackage, output) },
	}, nil
}

func (r archiveResponse) VisitDownloadTaxPackageResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}

func toK1ChecklistItem(item document.ChecklistItem) openapi.K1ChecklistItem {
	response := openapi.K1ChecklistItem{Issuer: toIssuer(item.Issuer), Status: openapi.K1ChecklistItemStatusMissing}
	if item.Document != nil {
		response.Status = openapi.K1ChecklistItemStatusReceived
		response.Document = new(toVaultDocument(*item.Document))
	}
	return response
}
