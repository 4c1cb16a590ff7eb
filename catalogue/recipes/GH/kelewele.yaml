title: {fr: Kelewele, en: Kelewele}
summary:
  fr: Plantain mariné au gingembre et au girofle, frit le soir à la lampe et mangé avec des arachides.
  en: Plantain marinated in ginger and cloves, fried by lamplight and eaten with peanuts.
type: snack
servings: 4
minutes: 50
frequency: sometimes
keeps: 0
art: {vessel: bowl, plating: pile, toppings: [plantain brown, peanut]}
ingredients:
  - 4 ripe_plantain
  - 40 g ginger
  - 0.5 onion
  - 4 cloves
  - 0.5 tsp aniseed
  - 1 tsp chilli_powder
  - 600 ml vegetable_oil for_frying
  - 60 g roasted_peanuts optional
  - 0.5 tsp salt
steps:
  - fr: Broyez le gingembre, l’oignon, les clous de girofle, l’anis, le piment et du sel en pâte épaisse.
    en: Grind the ginger, onion, cloves, aniseed, chilli powder and salt to a thick paste.
  - fr: Taillez les plantains pelés en bâtonnets obliques, enrobez-les et laissez-les 20 min.
    en: Cut the peeled plantains into slanted strips, coat them and leave for 20 min.
  - fr: Faites frire 5 min par fournée dans l’huile à 175 °C, peu à la fois, jusqu’à ce que les arêtes soient presque noires.
    en: Fry in the oil at 175 °C for 5 min per batch, a few at a time, until the edges are nearly black.
  - fr: Servez en cornets, avec les arachides.
    en: Serve in paper cones, with the peanuts.
