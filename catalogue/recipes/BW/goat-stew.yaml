title: {fr: Chèvre à la marmite, en: Pot-cooked goat}
aliases: [nama ya podi]
summary:
  fr: La chèvre du poste à bétail, cuite à l’eau et au sel jusqu’à frire dans sa propre graisse.
  en: Cattle-post goat, cooked with water and salt until it fries in its own fat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 135
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
freezes: true
starch: {side: bw-bogobe, dish: {fr: Chèvre à la marmite, en: Pot-cooked goat}, alternatives: [za-stywe-pap, za-samp]}
art: {vessel: enamel, plating: beside, base: mash brown, sauce: clear brown, toppings: [meat, onion]}
ingredients:
  - 1.1 kg goat | côtes et épaule, un peu grasses | ribs and shoulder, with some fat
  - 900 ml water
  - 1 onion | en quartiers | quartered
  - 340 g sorghum_flour for_starch
  - black_pepper
  - salt
steps:
  - fr: Rangez la chèvre dans une marmite en fonte, les morceaux gras au fond, avec l’eau et du sel. Couvrez pour 1 h 45 de petite ébullition.
    en: Arrange the goat in an iron pot, fatty pieces at the bottom, with the water and salt. Cover for 1 h 45 at a low boil.
  - fr: Découvrez, ajoutez l’oignon et laissez la viande dorer 20 min une fois l’eau partie. Déglacez d’un peu d’eau chaude et ajoutez du poivre.
    en: Uncover, add the onion and let the meat brown for 20 min once the water has gone. Loosen with a little hot water and add black pepper.
  - fr: "Pendant ce temps, préparez le bogobe : versez la farine de sorgho dans le double de son volume d’eau bouillante et remuez souvent pendant 20 min."
    en: "Meanwhile, prepare the bogobe: pour the sorghum flour into double its volume of boiling water and stir often for 20 min."
    for_starch: true
