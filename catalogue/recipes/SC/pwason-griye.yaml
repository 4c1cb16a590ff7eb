title: {fr: Pwason griye, en: Seychelles grilled fish}
aliases: [bourzwa griye, bourgeois grillé]
summary:
  fr: Vivaneau entaillé, bourré d’ail, de gingembre et de piment, grillé le soir sur la plage de Beau Vallon.
  en: Slashed snapper packed with garlic, ginger and chilli, grilled in the evening on Beau Vallon beach.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 1
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Pwason griye, en: Seychelles grilled fish}, alternatives: [st-fruta-pao-cozida, cm-manioc-bouilli]}
art: {vessel: leaf, plating: beside, base: rice, toppings: [fish red, lime, chilli]}
ingredients:
  - 1.3 kg red_snapper | vidé et écaillé | gutted and scaled
  - 5 clove garlic
  - 30 g ginger
  - 2 bird_chilli optional
  - 1 onion
  - 1 tomato
  - 2 lime
  - 2 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Pilez l’ail, le gingembre, les piments, l’oignon et la tomate avec l’huile, du sel et le jus de la moitié des citrons verts.
    en: Pound the garlic, ginger, chillies, onion and tomato with the oil, salt and the juice of half the limes.
  - fr: Entaillez le vivaneau jusqu’à l’arête, enfoncez la pâte dans les fentes et laissez-le 20 min au frais.
    en: Slash the snapper to the bone, push the paste into the cuts and chill for 20 min.
  - fr: Pendant ce temps, faites gonfler le riz 16 min à feu doux dans une casserole couverte, avec le double de son volume d’eau salée.
    en: Meanwhile, cook the rice for 16 min over low heat in a covered pan with double its volume of salted water.
    for_starch: true
  - fr: Grillez le poisson 9 min par face, jusqu’à ce que la peau charbonne et que le fond des entailles soit blanc. Servez avec le citron vert restant.
    en: Grill the fish for 9 min a side, until the skin chars and the cuts are white to the bottom. Serve with the remaining lime.
  - fr: Accompagnez du riz.
    en: Serve the rice alongside.
    for_starch: true
