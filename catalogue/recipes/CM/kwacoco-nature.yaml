title: {fr: Kwacoco, en: Kwacoco}
summary:
  fr: Du macabo râpé, cuit à la vapeur en rouleaux de feuille, à couper dans la sauce.
  en: Grated cocoyam steamed in leaf rolls, to slice into the sauce.
type: side
servings: 4
minutes: 90
frequency: regional
keeps: 2
freezes: true
art: {vessel: leaf, plating: beside, base: sticks grey}
ingredients:
  - 1.1 kg cocoyam
  - 3 banana_leaf
  - 1 tsp salt
steps:
  - fr: Les mains gantées, pelez le macabo, râpez-le très fin et mêlez-y le sel. Ne le goûtez pas cru.
    en: With gloved hands, peel the cocoyam, grate it very finely and mix in the salt. Never taste it raw.
  - fr: Passez les feuilles de bananier sur la flamme, découpez-les et roulez une petite louche de pâte dans chaque morceau, bouts repliés.
    en: Wilt the banana leaves over a flame, cut them up and roll a small ladle of pulp in each piece, ends folded in.
  - fr: Cuisez 1 h à la vapeur, en surveillant l’eau, et déballez quand les rouleaux sont fermes.
    en: Steam for 1 h, keeping an eye on the water, and unwrap once the rolls are firm.
