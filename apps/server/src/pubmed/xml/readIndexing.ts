import type { MeshHeading, PublicationType, RecordLink } from "../record";
import { child, children, type XmlElement } from "./element";
import { textOf, textsOf } from "./plainText";

export function readPublicationTypes(list: XmlElement | undefined): PublicationType[] {
  return children(list, "PublicationType").map((type) => ({
    ui: type.attributes.UI || null,
    name: textOf(type) ?? "",
  }));
}

export function readMeshHeadings(citation: XmlElement | undefined): MeshHeading[] {
  return children(child(citation, "MeshHeadingList"), "MeshHeading").map((heading) => {
    const descriptor = child(heading, "DescriptorName");
    const qualifiers = children(heading, "QualifierName");
    return {
      ui: descriptor?.attributes.UI || null,
      name: textOf(descriptor) ?? "",
      // As in PubMed's [majr], a starred subheading makes its heading a major topic.
      major: isMajor(descriptor) || qualifiers.some(isMajor),
      qualifiers: textsOf(qualifiers),
    };
  });
}

export function readKeywords(citation: XmlElement | undefined): string[] {
  return textsOf(children(citation, "KeywordList").flatMap((list) => children(list, "Keyword")));
}

export function readLinks(citation: XmlElement | undefined): RecordLink[] {
  return children(child(citation, "CommentsCorrectionsList"), "CommentsCorrections")
    .map((link) => ({ type: link.attributes.RefType ?? "", pmid: textOf(child(link, "PMID")) }))
    .filter((link) => link.type !== "Cites");
}

function isMajor(term: XmlElement | undefined): boolean {
  return term?.attributes.MajorTopicYN === "Y";
}
