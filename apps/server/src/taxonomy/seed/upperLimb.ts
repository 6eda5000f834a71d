import { allOf, anyOf, inField, list, type SeedSubspecialty } from "./notation";
import { AILMENT, ORTHOPEDIC_CONTEXT } from "./sharedWords";

export const SHOULDER_ELBOW: SeedSubspecialty = {
  id: "shoulder-elbow",
  name: "Shoulder & elbow",
  isDefault: false,
  isRegion: true,
  query: anyOf(
    inField("ti", "shoulder; elbow; scapul*; suprascapular; pectoralis minor syndrome"),
    inField(
      "tiab",
      `rotator cuff; supraspinatus; subscapularis; glenoid*; glenohumeral; acromio*; subacromial
      humerus; humeral; clavicle; sternoclavicular; Bankart; Latarjet; adhesive capsulitis
      biceps tendon|tenodesis; olecranon; radial head; epicondyl*; shoulder pain|surgery|instability`,
    ),
    allOf(inField("tiab", "shoulder*; elbow*; scapul*"), ORTHOPEDIC_CONTEXT),
    inField("majr", "Shoulder Joint; Shoulder Injuries; Elbow Joint"),
  ),
  terms: list(`
    shoulder|elbow ${AILMENT}; shoulder|elbow arthro*|stiffness|impingement|stabili*
    frozen|painful|stiff|reverse shoulder*; tennis|golfer's|stiff elbow*; rotator cuff*
    cuff tear*|repair*; supraspinatus; infraspinatus; subscapularis; glenoid*; glenohumeral
    glenosphere*; acromio*; acromial; subacromial; coraco*; humerus; humeri; humeral; clavicle*
    clavicular; sternoclavicular; scapulothoracic; scapular dyskines*|notching|winging|fractur*
    Bankart; Latarjet; Hill Sachs; remplissage; SLAP tear*|lesion*|repair*; adhesive capsulitis
    superior capsul* reconstruction*; biceps tendon*|tenodesis|tenotomy; distal biceps; RTSA
    aTSA; head of the biceps; olecranon; radial head*|neck; capitell*; radiocapitellar
    ulnohumeral; epicondylitis; epicondylalgia; terrible triad; Monteggia; Tommy John
    cubital tunnel; neuropathy at the elbow; suprascapular nerve|neuropath*
    pectoralis minor syndrome|release|tenotomy|tendon*
    pectoralis major tendon*|rupture*|tear*|repair*; scapulohumeral; distal triceps
    triceps tendon*; greater|lesser tuberosit*; cubitus varus|valgus`),
  weakTerms: list(`
    shoulder; shoulders; elbow; elbows; scapul*; coronoid; TSA; RCR; ARCR; interscalene; UCL
    ulnar collateral ligament*; suprascapular; cubitus; medial epicondyle; pectoralis minor
    teres major|minor; axillary nerve*; thoracic outlet`),
  excludedTerms: list(`
    shoulder dystocia; shoulder tip; arm shoulder and hand; arm, shoulder and hand
    arm, shoulder, and hand; American shoulder and elbow surgeon*; above|below elbow
    thumb|joint ulnar collateral ligament*; thumb UCL; shoulder balance|imbalance|height
    head of the biceps femoris; distal biceps femoris`),
  meshHeadings: list(`
    Shoulder; Elbow; Shoulder Joint|Injuries|Fractures|Dislocation|Pain|Prosthesis; Rotator Cuff
    Rotator Cuff Injuries; Shoulder Impingement Syndrome; Arthroplasty, Replacement, Shoulder|Elbow
    Elbow Joint|Injuries|Fractures; Tennis Elbow; Humerus; Humeral Fractures; Clavicle; Scapula
    Acromioclavicular Joint; Bankart Lesions`),
};

export const HAND_WRIST: SeedSubspecialty = {
  id: "hand-wrist",
  name: "Hand & wrist",
  isDefault: false,
  isRegion: true,
  query: anyOf(
    inField(
      "tiab",
      `hand surg*|injur*|trauma|therapy; wrist pain|injur*|surgery; distal radius|radioulnar; carpal
      scaphoid; scapholunate; metacarp*; carpometacarpal; trapezi* osteoarthritis; Dupuytren*
      trapeziometacarpal; Kienbock*; Quervain*; trigger finger*|thumb; flexor|extensor tendon*
      triangular fibrocartilage; cubital tunnel; nerve transfer*; brachial plexus injur*|birth
      digit|digital|finger replantation; fingertip injur*|amputation*`,
    ),
    allOf(inField("tiab", "wrist*; finger; fingers; thumb*; forearm*"), ORTHOPEDIC_CONTEXT),
    allOf(inField("ti", "hand; hands"), ORTHOPEDIC_CONTEXT),
    inField(
      "ti",
      "ulnar|median|radial|digital nerve; syndactyly; polydactyly; congenital hand; subungual glomus",
    ),
    inField("majr", "Hand Injuries; Wrist Injuries; Hand Joints"),
  ),
  terms: list(`
    hand|wrist|finger|thumb|fingertip|forearm ${AILMENT}; wrist arthro*|fusion*|ganglion*
    hand and wrist; hand therap*|infection*|transplant*; distal radius|ulna*
    distal radial fractur*; radioulnar; radio ulnar; DRUJ; Colles; Galeazzi fractur*; carpal
    carpus; radiocarpal; midcarpal; ulnocarpal; scaphoid*; scapho*; lunate; perilunate
    lunotriquetral; triquetr*; hamate; pisiform; metacarp*; carpometacarpal; trapezio*
    trapeziectom*; rhizarthrosis; Dupuytren*; Kienbock*; Quervain*; trigger finger*|thumb*|digit*
    mallet finger*; boutonniere; flexor tendon*; TFCC; triangular fibrocartilage
    ulnar shortening|impaction|variance; volar plat*|locking; Madelung*; cubital|radial tunnel
    Guyon*; nerve transfer*; brachial plexus injur*|birth|pals*|avulsion*
    ulnar|median|radial|digital|interosseous nerve injur*|repair*|pals*|transposition|decompression
    ulnar|median|radial nerve entrapment|compression; digit*|finger*|thumb replant*|amputation*
    pollicization; camptodactyly; radial longitudinal deficiency; thumb duplication|hypoplasia
    lacertus|pronator syndrome; ulnar|median|radial neuropath*; A1|A2|flexor pulley*; WALANT
    swan neck deformit*; flexor tenosynovitis; flexor digitorum profundus|superficialis
    basal joint; Klumpke*; Erb's pals*; phalangeal|phalanx fractur*; pronator teres syndrome
    tumor*|tumour*|cyst*|infection*|injur*|arthritis of the hand|wrist|finger*|thumb
    syndactyly release|reconstruction; radial|ulnar|thumb polydactyly; congenital hand
    subungual glomus; nail bed injur*; digital|finger flap*; symbrachydactyly`),
  weakTerms: list(`
    hand; hands; wrist; wrists; finger; fingers; fingertip*; thumb*; forearm*; digits; phalan*
    interphalangeal; palmar; volar; pollicis; extensor tendon*; CTS; CTR; CMC; DRF; DRFs; ulna
    ulnar|median|radial|digital|interosseous nerve*; syndactyly; polydactyly; capitate
    brachial plexus|plexopath*; thoracic outlet; lacertus
    nerve entrapment*|repair*|graft*|conduit*; nerve compression syndrome*
    compressive|compression|entrapment neuropath*; thenar; hypothenar; nail bed; carpi`),
  excludedTerms: list(`
    hand hygiene|washing|rub*|saniti*|held|search*|sewn|assisted|foot|grip; hands on|free
    at hand; other|one|first|second|by|free hand; rule of thumb; zinc|ring finger protein*
    finger prick; brachial plexus block*; shoulder and hand; shoulder, and hand; hand dominan*
    hand in hand`),
  meshHeadings: list(`
    Hand; Wrist; Thumb; Fingers; Hand|Wrist|Finger|Forearm Injuries; Wrist|Finger Joint
    Wrist|Radius|Ulna Fractures; Carpal|Metacarpal Bones; Scaphoid|Lunate|Trapezium Bone
    Carpal|Cubital Tunnel Syndrome; Carpometacarpal Joints; Dupuytren Contracture
    Trigger Finger Disorder; Triangular Fibrocartilage; De Quervain Disease`),
};
