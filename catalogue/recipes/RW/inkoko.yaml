title: {fr: Poulet en sauce aux poireaux, en: Chicken and leek stew}
aliases: [isosi y’inkoko, inkoko]
summary:
  fr: Poulet bien doré, mijoté avec poireaux, céleri et tomates, servi sur du riz à Noël et au Nouvel An.
  en: Well-browned chicken stewed with leeks, celery and tomatoes, served on rice at Christmas and New Year.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
festive: true
frequency: sometimes
occasions: [christmas, eid_fitr]
keeps: 3
freezes: true
goes_with: [ke-kachumbari]
starch: {side: tz-wali-mweupe, dish: {fr: Poulet en sauce aux poireaux, en: Chicken and leek stew}, alternatives: [rw-ubugali, ug-matooke-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [drumstick, carrot]}
ingredients:
  - 1.1 kg chicken | en morceaux | in pieces
  - 3 tbsp vegetable_oil
  - 2 leek | émincés | sliced
  - 4 sprig celery | haché | chopped
  - 5 tomato | pelées, écrasées | peeled and crushed
  - 2 carrot | en rondelles | sliced
  - 350 ml water
  - 1 scotch_bonnet optional
  - 340 g rice for_starch
  - salt
steps:
  - fr: Séchez le poulet, salez-le et faites-le dorer 12 min dans l’huile, sans le bouger au début.
    en: Dry the chicken, salt it and brown it in the oil for 12 min, not moving it at first.
  - fr: Poussez-le sur le côté et faites fondre les poireaux et le céleri 5 min dans le gras.
    en: Push it to one side and soften the leeks and celery in the fat for 5 min.
  - fr: Ajoutez les tomates, les carottes, l’eau et le piment entier. Laissez mijoter 40 min à demi couvert, jusqu’à ce que la viande ne soit plus rosée à l’os, puis ôtez le piment.
    en: Add the tomatoes, carrots, water and whole scotch bonnet. Simmer half covered for 40 min, until the meat shows no pink at the bone, then take out the chilli.
  - fr: Pendant ce temps, faites cuire le riz 18 min à petit feu dans le double d’eau salée, couvercle fermé.
    en: Meanwhile, cook the rice for 18 min on low heat in twice as much salted water, with the lid on.
    for_starch: true
