title: {fr: Huku ine dovi, en: Huku ine dovi}
aliases: [dovi, peanut butter chicken]
summary:
  fr: Poulet en sauce à la pâte d’arachide, que les grands-mères préparent quand la famille revient au village.
  en: Chicken in peanut butter sauce, cooked by grandmothers when the family comes back to the village.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [zw-muriwo]
starch: {side: zw-sadza, dish: {fr: Huku ine dovi, en: Huku ine dovi}, alternatives: [tz-wali-mweupe, zw-sadza-rezviyo]}
art: {vessel: calabash, plating: beside, base: ball, sauce: creamy caramel, toppings: [drumstick]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 380 ml water
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 5 tbsp peanut_paste
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Salez le poulet et colorez-le sur toutes ses faces dans l’huile, 10 min.
    en: Salt the chicken and brown it on all sides in the oil for 10 min.
  - fr: Ajoutez l’oignon, les tomates et l’eau. Laissez cuire à couvert 30 min à feu doux, jusqu’à ce que le jus de la viande soit clair.
    en: Add the onion, tomatoes and the water. Cook, covered, for 30 min over low heat, until the meat juices run clear.
  - fr: Travaillez la pâte d’arachide avec un peu de sauce, reversez-la et laissez frémir 20 min en raclant le fond.
    en: Work the peanut butter with a little sauce, pour it back and simmer for 20 min, scraping the base.
  - fr: Pendant ce temps, cuisez la moitié de la farine de maïs en bouillie dans l’eau, 12 min, puis raffermissez ce sadza avec l’autre moitié et laissez-le 8 min de plus.
    en: Meanwhile, cook half the maize flour to a porridge in the water for 12 min, then firm up this sadza with the other half and cook it for 8 min more.
    for_starch: true
