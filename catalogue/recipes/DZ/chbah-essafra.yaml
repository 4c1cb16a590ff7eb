title: {fr: Chbah essafra, en: Chbah essafra}
aliases: [chbah safra, شباح الصفرة]
summary:
  fr: Losanges d’amande frits puis mijotés dans un jus d’agneau sucré, le plat doux qui clôt les banquets de Constantine.
  en: Almond diamonds fried, then simmered in sweet lamb juices, the sweet course that ends a Constantine banquet.
type: main
servings: 6
minutes: 110
festive: true
frequency: regional
occasions: [ceremony, iftar]
keeps: 3
starch: {side: ma-pain-rond, dish: {fr: Chbah essafra, en: Chbah essafra}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: plate, plating: pool, sauce: clear gold, toppings: [diamond gold, meat, cinnamon]}
ingredients:
  - 700 g lamb | en morceaux | in pieces
  - 1 tbsp smen
  - 1 cinnamon_stick
  - 220 g ground_almonds
  - 160 g sugar
  - 3 egg
  - 3 tbsp orange_blossom_water
  - 300 ml vegetable_oil for_frying
  - 900 ml water
  - 1 pinch salt
  - 300 g round_bread for_starch
steps:
  - fr: Blondissez l’agneau dans le smen, ajoutez la cannelle, le sel et l’eau, et laissez-le s’attendrir 1 h 15 à couvert.
    en: Lightly brown the lamb in the smen, add the cinnamon, salt and water, and let it soften, covered, for 1 h 15.
  - fr: Pendant ce temps, liez la poudre d’amande et un tiers du sucre avec les jaunes d’œufs et un peu d’eau de fleur d’oranger. Découpez des losanges de 1 cm d’épaisseur.
    en: Meanwhile, bind the ground almonds and a third of the sugar with the egg yolks and a little orange blossom water. Cut diamonds 1 cm thick.
  - fr: Trempez-les dans les blancs mousseux et faites-les frire 1 min par face et par fournée dans l’huile à 165 °C. Égouttez bien.
    en: Dip them in the frothed whites and fry in the oil at 165 °C for 1 min a side per batch. Drain well.
  - fr: Faites bouillir le jus de viande 10 min avec le reste du sucre et de l’eau de fleur d’oranger, puis laissez-y gonfler les losanges 5 min.
    en: Boil the meat juices for 10 min with the remaining sugar and orange blossom water, then let the diamonds swell in it for 5 min.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
