title: {fr: Ugali et sukuma wiki, en: Ugali and sukuma wiki}
aliases: [sukuma wiki, sima, ugali]
summary:
  fr: Pâte de maïs et chou finement ciselé, le dîner qui « pousse la semaine » jusqu’à la paie.
  en: Stiff maize meal and finely shredded greens, the supper that “pushes the week” to payday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
starch: {side: ke-ugali, dish: {fr: Sukuma wiki, en: Sukuma wiki}, alternatives: [ke-ugali-wa-wimbi, ke-chapati-nature]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy green, toppings: [tomato]}
ingredients:
  - 900 ml water for_starch | pour l’ugali | for the ugali
  - 360 g maize_flour for_starch | blanche | white
  - 600 g kale
  - 1 red_onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 2 tomato | en dés | diced
  - salt
steps:
  - fr: Portez l’eau à gros bouillons et versez-y la farine de maïs par poignées, en écrasant les grumeaux à la spatule, jusqu’à obtenir une pâte ferme.
    en: Bring the water to a rolling boil and add the maize flour by the handful, pressing out lumps with a wooden paddle, until stiff.
    for_starch: true
  - fr: Couvrez et cuisez 12 min à feu doux en la retournant de temps en temps ; l’ugali est prêt quand il sent le grillé.
    en: Cover and cook over low heat for 12 min, turning it now and then; the ugali is ready when it smells toasted.
    for_starch: true
  - fr: Roulez les feuilles de chou kale en cigare et tranchez-les en fils.
    en: Roll the kale leaves into a cigar and slice them into threads.
  - fr: "Faites revenir l’oignon et les tomates 5 min dans l’huile, ajoutez le chou, salez et faites sauter 5 min : il reste vert vif."
    en: Fry the onion and tomatoes in the oil for 5 min, add the kale, season and toss for 5 min, keeping it bright green.
  - fr: Renversez l’ugali sur un plat et coupez-le en parts à côté des feuilles.
    en: Turn the ugali out onto a dish and cut it into wedges beside the greens.
    for_starch: true
