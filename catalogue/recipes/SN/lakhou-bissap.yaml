title: {fr: Lakhou bissap, en: Lakhou bissap}
aliases: [ngourbane, lakhou thiakhane, laaxu bisaab, ngurbaan]
summary:
  fr: Potage sérère épais de brisures de mil, à la viande, à l’arachide et à l’oseille, réputé remettre d’aplomb.
  en: A thick Serer pottage of millet grits, meat, peanuts and sorrel, said to put you back on your feet.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 2
art: {vessel: calabash, plating: pool, base: porridge rust, toppings: [meat, chilli, lime]}
ingredients:
  - 300 g beef | en petits dés | finely diced
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 tbsp tomato_paste
  - 2 l water
  - 60 g kethiakh | nettoyé, sans arêtes | cleaned, bones removed
  - 1 scotch_bonnet optional
  - 100 g peanut_flour
  - 280 g millet_grits
  - 80 g sorrel_leaves | ciselées | shredded
  - 1 lime
  - salt
steps:
  - fr: Faites revenir le bœuf, l’oignon et le concentré de tomate 8 min dans l’huile à feu moyen.
    en: Fry the beef, onion and tomato purée in the oil over medium heat for 8 min.
  - fr: Mouillez avec l’eau, ajoutez le kéthiakh émietté et le piment entier, et cuisez 40 min à couvert.
    en: Pour in the water, add the flaked kethiakh and whole Scotch bonnet, and cook, covered, for 40 min.
  - fr: Sortez le piment, délayez la poudre d’arachide dans le bouillon et laissez bouillir 10 min.
    en: Take out the chilli, stir the ground peanuts into the broth and boil for 10 min.
  - fr: Versez les brisures de mil lavées et l’oseille. Cuisez 30 min à feu doux en remuant, jusqu’à obtenir une bouillie qui coule lentement de la louche.
    en: Add the washed millet grits and the sorrel. Cook on low heat for 30 min, stirring, to a porridge that slides slowly off the ladle.
  - fr: Salez et servez brûlant, arrosé de citron vert.
    en: Season and serve piping hot, sprinkled with lime juice.
