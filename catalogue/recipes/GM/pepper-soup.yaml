title: {fr: Soupe de poisson pimentée, en: Gambian fish pepper soup}
aliases: [peppeh soup]
summary:
  fr: Un bouillon de poisson brûlant de poivre et de piment, pris le soir avec du tapalapa.
  en: A fish broth fiery with pepper and chilli, eaten in the evening with tapalapa.
type: soup
meals: [dinner]
servings: 4
minutes: 40
frequency: sometimes
occasions: [iftar]
keeps: 2
starch: {side: sn-pain, dish: {fr: Soupe de poisson pimentée, en: Gambian fish pepper soup}, alternatives: [sn-riz-blanc]}
art: {vessel: bowl, plating: pool, sauce: clear rust, toppings: [fish_steak, potato, chilli]}
ingredients:
  - 800 g catfish | en darnes | in steaks
  - 2 lime
  - 2 onion
  - 3 clove garlic
  - 1 scotch_bonnet
  - 2 tsp black_pepper
  - 1 tbsp tomato_paste
  - 2 bay_leaf
  - 2 potato | en dés | diced
  - 1.3 l water
  - 1 baguette for_starch | tapalapa de préférence | tapalapa if possible
  - salt
steps:
  - fr: Lavez le silure avec la moitié du jus des citrons verts. Pilez les oignons, l’ail, le piment et le poivre.
    en: Wash the catfish with half the lime juice. Pound the onions, garlic, Scotch bonnet and pepper.
  - fr: Mettez cette pâte dans l’eau avec le concentré de tomate, le laurier, les pommes de terre et du sel, et faites bouillir 15 min.
    en: Put this paste in the water with the tomato purée, bay leaves, potatoes and salt, and boil for 15 min.
  - fr: Ajoutez le poisson et laissez-le cuire 12 min à petit feu, jusqu’à ce qu’il soit opaque à l’arête. Finissez avec le reste du jus.
    en: Add the fish and cook it on a low flame for 12 min, until opaque at the bone. Finish with the remaining juice.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
