title: {fr: Soupe de tec-tec, en: Tec-tec soup}
aliases: [lasoup tektek, soupe de tectec]
summary:
  fr: Bouillon au gingembre des petits coquillages ramassés sur la plage, servi en entrée ; des palourdes remplacent ici les tec-tecs.
  en: A gingery broth of the little shellfish gathered on the beach, served as a starter; clams stand in for tec-tecs here.
type: soup
servings: 4
minutes: 165
frequency: rare
keeps: 1
art: {vessel: bowl, plating: pool, sauce: clear gold, toppings: [mussel beige, tomato], finish: herbs}
ingredients:
  - 1 kg clams | petites, vivantes | small, live
  - 900 ml water | pour le bouillon | for the broth
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 clove garlic | pilées | pounded
  - 15 g ginger | pilé | pounded
  - 2 tomato | concassées | chopped
  - 3 sprig thyme
  - 2 tbsp parsley | haché | chopped
  - black_pepper
  - salt
steps:
  - fr: Faites dégorger les palourdes 2 h dans de l’eau salée, au réfrigérateur. Rincez-les et jetez celles qui sont cassées ou ne se referment pas.
    en: Purge the clams in salted water in the fridge for 2 h. Rinse them and discard any that are broken or will not close.
  - fr: Portez l’eau mesurée à ébullition et cuisez-y les palourdes 6 min à couvert. Écartez celles qui ne s’ouvrent pas, décoquillez les autres et filtrez le bouillon dans un linge.
    en: Bring the measured water to the boil and cook the clams in it, covered, for 6 min. Discard any that do not open, shell the others and strain the broth through a cloth.
  - fr: Faites revenir l’oignon, l’ail et le gingembre 4 min dans l’huile, à feu moyen. Ajoutez les tomates, le thym et le bouillon et laissez frémir 15 min.
    en: Fry the onion, garlic and ginger in the oil over medium heat for 4 min. Add the tomatoes, thyme and broth and simmer for 15 min.
  - fr: Réchauffez-y les palourdes 2 min. Goûtez avant de saler, puis ajoutez du poivre et le persil.
    en: Warm the clams in it for 2 min. Taste before salting, then add black pepper and the parsley.
