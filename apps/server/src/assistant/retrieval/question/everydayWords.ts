/**
 * Common words that cannot be the subject of a question in any position. Frequency does not tell:
 * "coffee", "music" and "hair" are as common, and ignoring them would answer another question.
 */
export const EVERYDAY_WORDS = `ability able absolute accept acceptable account accomplish act
  address advisable afraid afterward afterwards agent agree ahead aid aim almost alright although
  amongst anywhere apart apparent appreciate argue argument assume attain attention aware awful
  basic basis behind besides bet beyond biggest bit book bother bottom brother brought buy call
  catch caught caution challenge characteristic chose chosen claim clarify client clinic complain
  component concept condition confident confirm confused connection consequence consistent
  construct context continue convince cope count couple course cover create criteria crucial dad
  daughter deal debate decent decision deliver delivery deserve device dilemma doc doubt
  elsewhere emerge encourage end enable error eventual everybody everyone everything example except exchange
  expert fact fair familiar fancy father favorable feature felt figure final fine finish flag folk
  forever forget form forward friend fuss future general generic genuine goal goes gold
  gone gonna gotten guess guy handle hardly heard hence highest hold honest hope however huge
  husband hype idk im imply info inform initial input insight instance intend interest itself job
  key knew knowledge lack largest lately leave legit lesser line list live longterm lose lost
  lowest luck magnitude majority maybe meant mention merit middle midterm mind mine minimum miss
  modality mode mom moment mostly mother mum myself near nearly neither never nice nobody none
  notable note nothing notice novel obvious offset opt order ought outlook outweigh own part partner
  past pay per perhaps period pick picture pitfall plan plenty pls popular practical preference
  pretty previous prior process profile promise promising properly purpose quality rank rapid rare
  rarely reach ready realistic refer relevant rely remind reputation resolve resume
  return rid rough rule save schedule science scientific search seek sense serious
  serve several share sign sister skip solid solution solve somebody sometimes somewhat son
  sorry sort sound source speak special specific spend spot stand stat statistic status stay step
  stick story straight stuck stuff succeed supposed suspect switch tackle talk target thanks thereafter
  though thought three threshold throughout thus till tip together told tomorrow took tool top
  toward towards tradeoff trend trick tried trouble trust trying turn twice ultimate unclear unless
  unlike unlikely unsure upside various verdict version view wanna watch weigh whatever whats whenever
  whereas whole wide wife win wise wish won worry worried worst wouldn wrong yeah yesterday arent cant
  didnt doesnt dont hows isnt ive shouldn shouldnt thats wasn whos wont`;

/** Adjectives and generic nouns that leave the meaning of the neighboring term as it is. */
export const EVERYDAY_MODIFIERS = `active actual annoying badly classic concomitant concurrent
  contemporary cup entire fresh full healthy modest nagging nasty ongoing ordinary persistent plain
  recalcitrant recreational refractory slight stubborn system terrible tiny`;
