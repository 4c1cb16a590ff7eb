title: {fr: Poisson frit d’Omdourman, en: Omdurman fried fish}
aliases: [samak muhammar, سمك مقلي]
summary:
  fr: Tilapia du Nil frit très croustillant avec du piment à l’arachide, le repas du vendredi près du fleuve.
  en: Nile tilapia fried very crisp with a peanut chilli dip, the Friday meal by the river.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
occasions: [friday]
keeps: 0
starch: {side: et-dabo, dish: {fr: Poisson frit d’Omdourman, en: Omdurman fried fish}, alternatives: [eg-pain-baladi]}
art: {vessel: enamel, plating: pile, sauce: smooth khaki, toppings: [fish gold, onion, lime, leaves]}
ingredients:
  - 1.2 kg tilapia | écaillés, en tronçons | scaled, in sections
  - 5 clove garlic | pilées | crushed
  - 2 tsp ground_coriander
  - 80 g wheat_flour
  - 600 ml vegetable_oil for_frying
  - 3 green_chilli optional
  - 2 tbsp peanut_paste
  - 3 lime
  - 1 onion | en rondelles | in rings
  - 4 bread_roll for_starch
  - 1 tsp salt
steps:
  - fr: Incisez le tilapia, faites entrer l’ail, la coriandre et le sel dans les entailles et patientez 15 min.
    en: Score the tilapia, push the garlic, coriander and salt into the cuts and leave for 15 min.
  - fr: Pendant ce temps, mixez les piments, la pâte d’arachide et le jus des citrons verts avec un filet d’eau.
    en: Meanwhile, blend the chillies, peanut butter and lime juice with a dash of water.
  - fr: Couvrez le poisson de farine et plongez-le 8 min par fournée dans l’huile à 180 °C, jusqu’à ce que les nageoires cassent. Égouttez bien.
    en: Cover the fish in the flour and lower into the oil at 180 °C for 8 min per batch, until the fins snap. Drain well.
  - fr: Empilez sur un plateau avec l’oignon et la sauce.
    en: Pile on a tray with the onion and dip.
  - fr: Présentez les petits pains à côté.
    en: Serve the bread rolls alongside.
    for_starch: true
