title: {fr: Mulet à la façon imraguen, en: Imraguen-style mullet}
summary:
  fr: Mulet jaune bouilli et riz cuit dans son bouillon gras, l’ordinaire des pêcheurs du banc d’Arguin.
  en: Boiled yellow mullet with rice cooked in its rich stock, the daily fare of the Banc d’Arguin fishermen.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 1
art: {vessel: clay, plating: crown, base: rice cream, toppings: [fish_steak]}
ingredients:
  - 1.2 kg mullet | gras, écaillé et vidé, avec la tête | fat, scaled and gutted, head on
  - 1.1 l water
  - 1 onion | émincé | sliced
  - 340 g rice
  - salt
steps:
  - fr: Coupez le mulet en tronçons. Faites bouillir la tête 15 min dans l’eau bien salée, pour qu’elle rende son gras, et retirez-la.
    en: Cut the mullet into thick pieces. Boil the head in the well-salted water for 15 min, to draw out its fat, and remove it.
  - fr: Pochez les tronçons 10 min dans ce bouillon, puis tenez-les au chaud. Recueillez à la cuillère le gras doré de la surface.
    en: Poach the pieces in this stock for 10 min, then keep them warm. Spoon the golden fat off the surface and save it.
  - fr: Filtrez le bouillon et gardez-en deux fois le volume du riz. Cuisez-y le riz et l’oignon 18 min à couvert, à feu doux.
    en: Strain the stock and keep twice the rice’s volume. Cook the rice and onion in it, covered, on low heat for 18 min.
  - fr: Servez le poisson sur le riz, arrosé du gras réservé.
    en: Serve the fish on the rice, sprinkled with the saved fat.
