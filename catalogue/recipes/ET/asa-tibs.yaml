title: {fr: Asa tibs, en: Asa tibs}
aliases: [assa tibs]
summary:
  fr: Tilapia entier frit jusqu’à craquer, mangé avec une pâte de piment au marché aux poissons d’Hawassa.
  en: Whole tilapia fried until it crackles, eaten with chilli paste at the Hawassa fish market.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 0
starch: {side: et-dabo, dish: {fr: Asa tibs, en: Asa tibs}, alternatives: [et-injera-achetee]}
art: {vessel: enamel, plating: pile, sauce: smooth green, toppings: [fish, lime, bun]}
ingredients:
  - 1.4 kg tilapia | petits, écaillés et vidés | small, scaled and gutted
  - 2 lime
  - 4 green_chilli optional
  - 2 clove garlic
  - 10 g ginger
  - 3 tbsp wheat_flour
  - 600 ml vegetable_oil for_frying
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Striez les tilapias d’entailles serrées jusqu’à l’arête. Salez et arrosez de la moitié du jus des citrons verts.
    en: Score the tilapia closely, down to the bone. Salt and sprinkle with half the lime juice.
  - fr: Pilez les piments verts, l’ail et le gingembre avec du sel et le reste du jus.
    en: Pound the green chillies, garlic and ginger with salt and the remaining juice.
  - fr: Séchez les poissons, passez-les dans la farine et plongez-les dans l’huile à 180 °C, 5 min par face et par fournée, jusqu’à ce que les nageoires cassent. Égouttez bien.
    en: Dry the fish, dip them in the flour and fry in the oil at 180 °C for 5 min a side per batch, until the fins snap. Drain well.
  - fr: Servez les poissons entiers, avec la pâte de piment ; la chair se détache avec les doigts.
    en: Serve the fish whole, with the pounded chillies; the flesh is pulled off with the fingers.
  - fr: Présentez les petits pains à côté.
    en: Serve the bread rolls alongside.
    for_starch: true
