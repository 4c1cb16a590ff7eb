title: {fr: Escargots en sauce, en: Snails in sauce}
aliases: [caracoles en salsa]
summary:
  fr: Gros escargots de forêt mijotés à la tomate et au piment, servis en petites portions dans les bars de Malabo.
  en: Large forest snails stewed with tomato and chilli, served in small portions in Malabo’s bars.
type: starter
servings: 4
minutes: 80
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: pool, sauce: chunky red, toppings: [snail, chilli], finish: herbs}
ingredients:
  - 500 g snails | sans coquille | shelled
  - 1 lemon
  - 4 tomato
  - 1 onion
  - 4 clove garlic
  - 1 bay_leaf
  - 1 scotch_bonnet optional
  - 2 tbsp vegetable_oil
  - 400 ml water
  - salt
steps:
  - fr: Faites dégorger les escargots 10 min avec du sel et le jus du citron, frottez-les, rincez-les et coupez-les en deux.
    en: Leave the snails for 10 min in salt and the lemon juice, then rub, rinse and halve them.
  - fr: Faites revenir l’oignon et l’ail 5 min dans l’huile, puis les tomates râpées 5 min.
    en: Fry the onion and garlic in the oil for 5 min, then the grated tomatoes for 5 min.
  - fr: Ajoutez les escargots, le laurier, le piment et l’eau, et laissez mijoter 50 min à couvert.
    en: Add the snails, bay leaf, Scotch bonnet and water, and simmer covered for 50 min.
  - fr: Servez en cassolettes quand une pique les traverse facilement.
    en: Serve in small dishes once a cocktail stick goes through them easily.
