import { allOf, anyOf, inField, list, type SeedSubspecialty } from "./notation";
import { AILMENT, ORTHOPEDIC_CONTEXT } from "./sharedWords";

export const SPINE: SeedSubspecialty = {
  id: "spine",
  name: "Spine",
  isDefault: false,
  isRegion: true,
  query: anyOf(
    inField("ti", "spine; vertebra; vertebrae; vertebral; back|neck pain; sciatica; sacroiliac"),
    inField(
      "tiab",
      `spine|spinal surg*|fusion|deformit*|metasta*|trauma; spinal|lumbar stenosis; scolio*; kypho*
      spondylolisthesis; spondylolysis; spondylosis; spondylodiscitis; intervertebral; interbody
      disc herniation*|degeneration|replacement; discectom*; laminectom*; laminoplast*; odontoid
      vertebroplast*; pedicle screw*; thoracolumbar; cervical myelopathy|spine; radiculopathy
      atlantoaxial; spondylotic; facet joint*|arthropathy; cauda equina syndrome`,
    ),
    allOf(inField("tiab", "spine; spinal; vertebral; lumbar; sacral"), ORTHOPEDIC_CONTEXT),
    inField("majr", "Spinal Fusion; Spinal Injuries; Spinal Curvatures"),
  ),
  terms: list(`
    spine ${AILMENT}; cervical|thoracic|lumbar|lumbosacral|subaxial|degenerative spine*
    spinal|lumbar|vertebral surg*|fusion*|deformit*|fractur*|instrumentation|fixation|instability
    spinal|lumbar|foraminal|canal stenosis; spinal|lumbar|cervical decompression|arthrodesis
    spinal|spine|vertebral metasta*|tuberculosis|infection*|tumor*|tumour*|osteomyelitis|column
    metastatic spin*; Pott's; vertebral body|bodies|compression|augmentation|endplate*; vertebra
    vertebrae; hemivertebra*; scolio*; kypho*; lordosis; spondylolisthes*; spondylolys*
    spondylosis; spondylotic; discitis; spondylodisc*; spondylectom*
    pyogenic|tuberculous|infectious spondylitis; intervertebral
    disc|disk herniation*|degeneration|replacement*|arthroplast*|disease*|prolapse; discogenic
    lumbar|cervical|herniated disc|discs|disk|disks; nucleus pulposus; annulus fibrosus; Modic
    discectom*; diskectom*; microdiscectom*; laminectom*; laminoplast*; laminotom*; foraminotom*
    corpectom*; vertebroplast*; interbody; ACDF; TLIF; PLIF; ALIF; LLIF; OLIF; OPLL
    pedicle screw*; transpedicular; pedicle subtraction; lateral mass; thoracolumbar
    thoraco lumbar; odontoid; cervical myelopathy|fusion*|fractur*; radiculopath*; sciatica
    cauda equina; atlantoaxial; atlanto axial; occipitocervical; craniovertebral; back pain
    facet joint*; ligamentum flavum; posterior longitudinal ligament; burst fractur*
    adjacent segment*; growing rod*; coccy*; sacroiliac joint fusion|pain|dysfunction
    neurogenic claudication; whiplash; Scheuermann*; epidural abscess*; kyphectom*
    spinal cord compression; spinal trauma|injur*|alignment|implant*|canal
    lumbar|lumbosacral|thoracolumbar tuberculosis; thoracic myelopathy
    facet arthropath*|syndrome; vertebrectom*; craniocervical fusion|fixation|instability; Lenke
    proximal junctional`),
  weakTerms: list(`
    spine; spines; spinal; vertebral; lumbar; lumbosacral; cervical; sacral; sacrum; sacroiliac
    spinopelvic; paraspinal; myelopathy; neck pain; Cobb; LBP; spondylitis`),
  excludedTerms: list(`
    spinal anesthe*|anaesthe*|analgesi*|block*|morphine|fluid|muscular|needle*|tap
    spinal epidural anesthe*|anaesthe*; spinal versus|or|and general
    general versus|or|and spinal; lumbar puncture*|plexus|drain*
    cervical cancer*|carcinoma*|screening|rib*|lymph*; vertebral arter*
    dendritic|iliac|tibial|scapular|ischial|nasal spine*; lumbar spine BMD|bone
    spinal excitability|reflex*|accessory
    cervical arter*|dystonia|plexus|ripening|length|intraepithelial
    spinal bupivacaine|ropivacaine|mepivacaine|chloroprocaine|hypotension`),
  meshHeadings: list(`
    Spine; Spinal Fusion|Fractures|Injuries|Stenosis|Diseases|Neoplasms; Scoliosis; Kyphosis
    Cervical|Thoracic|Lumbar Vertebrae; Intervertebral Disc; Spondylolisthesis; Spondylosis
    Intervertebral Disc Degeneration|Displacement; Diskectomy; Laminectomy; Vertebroplasty
    Kyphoplasty; Pedicle Screws; Low Back Pain; Radiculopathy; Total Disc Replacement`),
};
