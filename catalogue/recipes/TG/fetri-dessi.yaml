title: {fr: Fétri dessi, en: Fétri dessi}
aliases: [sauce gombo togolaise]
summary:
  fr: Gombo vert, sans tomate, aux crabes et crevettes du lac Togo, avec une pâte de maïs fermenté.
  en: Green okra with no tomato, with crabs and prawns from Lake Togo and a fermented maize paste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
art: {vessel: calabash, plating: beside, base: ball white, sauce: okra green, toppings: [prawn, crab, chilli green]}
ingredients:
  - 450 g okra | en petits dés | finely diced
  - 2 crab | nettoyés | cleaned
  - 300 g prawns
  - 1 onion
  - 20 g ginger
  - 3 green_chilli
  - 2 tbsp palm_oil
  - 650 g fermented_maize_dough
  - 1.4 l water
  - salt
steps:
  - fr: Diluez la pâte de maïs dans les deux tiers de l’eau, tamisez et tournez 20 min sur feu moyen, jusqu’à une pâte lisse et souple. Moulez-la.
    en: Thin the maize dough with two thirds of the water, sieve and stir over medium heat for 20 min, until smooth and supple. Mould it.
  - fr: Cuisez les crabes 12 min dans le reste d’eau salée, avec l’oignon et le gingembre écrasés.
    en: Cook the crabs for 12 min in the remaining salted water, with the crushed onion and ginger.
  - fr: Ajoutez les gombos, les crevettes et les piments et laissez monter en mousse 8 min, en soulevant à la louche.
    en: Add the okra, prawns and chillies and let it foam up for 8 min, lifting with a ladle.
  - fr: Tracez un cercle d’huile de palme sur la sauce et servez avec la pâte tiède.
    en: Draw a ring of palm oil on the sauce and serve with the warm paste.
