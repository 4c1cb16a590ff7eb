title: {fr: Couscous au potiron et pois chiches, en: Pumpkin and chickpea couscous}
aliases: [seksou bel graa hamra, كسكس بالقرعة الحمراء]
summary:
  fr: Couscous d’automne au potiron, aux oignons et aux raisins secs, ici dans sa version sans viande.
  en: An autumn couscous with pumpkin, onions and raisins, here in its meatless version.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
occasions: [friday]
keeps: 3
freezes: true
goes_with: [ma-lben]
art: {vessel: plate, plating: crown, base: couscous, toppings: [pumpkin, chickpeas, raisin, onion]}
ingredients:
  - 280 g couscous
  - 900 g pumpkin | en larges tranches | in wide slices
  - 3 onion | en quartiers | quartered
  - 1 tin tinned_chickpeas | rincés | rinsed
  - 40 g raisins optional
  - 1 tsp ground_ginger
  - 1 cinnamon_stick
  - 1 pinch saffron
  - 2.5 tbsp olive_oil
  - 1.2 l water
  - salt
steps:
  - fr: Faites blondir les oignons 10 min dans les deux tiers de l’huile. Ajoutez gingembre, cannelle, safran, sel et eau.
    en: Cook the onions for 10 min in two thirds of the oil until pale gold. Add the ginger, cinnamon, saffron, salt and water.
  - fr: Roulez le couscous avec le reste d’huile et un peu d’eau, puis cuisez-le 20 min dans un panier sur ce bouillon.
    en: Roll the couscous with the remaining oil and a little water, then steam it over this broth for 20 min.
  - fr: Mettez potiron, pois chiches et raisins secs dans la marmite. Mouillez légèrement la graine, émiettez-la et redonnez-lui 20 min de vapeur.
    en: Put the pumpkin, chickpeas and raisins in the pot. Wet the grains lightly, crumble them and steam them for another 20 min.
  - fr: Écrasez un morceau de potiron dans le bouillon pour le lier, versez-en sur le couscous autant qu’il peut en absorber et couronnez des légumes.
    en: Mash a piece of pumpkin into the broth to give it body, ladle on as much as the couscous will absorb and crown with the vegetables.
