title: {fr: Tihlo, en: Tihlo}
aliases: [tehlo]
summary:
  fr: Boulettes d’orge grillée piquées sur un bâtonnet et trempées dans un ragoût, la fondue des fêtes du Tigré.
  en: Roasted barley balls speared on a stick and dipped in stew, the festive fondue of Tigray.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: regional
occasions: [ceremony]
keeps: 2
art: {vessel: clay, plating: pile, sauce: chunky crimson, toppings: [meatball beige]}
ingredients:
  - 3 red_onion | hachés | chopped
  - 3 tbsp niter_kibbeh
  - 2 tbsp berbere
  - 2 tomato | râpées | grated
  - 400 g beef | en petits dés | finely diced
  - 750 ml water
  - 320 g barley_flour
  - 120 g yoghurt optional
  - salt
steps:
  - fr: Faites brunir les oignons 12 min dans le niter kibbeh, puis ajoutez le berbéré, les tomates et le bœuf.
    en: Brown the onions in the niter kibbeh for 12 min, then add the berbere, tomatoes and beef.
  - fr: Mouillez avec un peu plus de la moitié de l’eau, salez et laissez mijoter 55 min à couvert.
    en: Add just over half the water, season and simmer, covered, for 55 min.
  - fr: Pendant ce temps, grillez la farine d’orge à sec 12 min, puis pétrissez-la à la cuillère avec le reste de l’eau, bouillante.
    en: Meanwhile, dry-roast the barley flour for 12 min, then work in the remaining water, boiling, with a spoon.
  - fr: Roulez la pâte tiède en billes lisses de la taille d’une bouchée.
    en: Roll the warm dough into smooth, bite-sized balls.
  - fr: Déposez le yaourt au milieu du ragoût brûlant ; chacun y plonge ses boulettes à la fourchette.
    en: Spoon the yoghurt into the middle of the scalding stew; everyone dips the balls in with a fork.
