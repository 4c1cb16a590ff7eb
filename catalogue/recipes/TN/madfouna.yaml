title: {fr: Madfouna tunisoise, en: Tunis madfouna}
aliases: [bkaila, pkaila, مدفونة]
summary:
  fr: Blettes frites jusqu’au noir, haricots et pied de bœuf, plat de fête des familles musulmanes et juives de Tunis.
  en: Chard fried until black with beans and cow foot, a feast dish of Muslim and Jewish families in Tunis.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 250
festive: true
frequency: rare
keeps: 3
freezes: true
goes_with: [tn-torchi]
starch: {side: dz-baguette, dish: {fr: Madfouna tunisoise, en: Tunis madfouna}, alternatives: [ma-pain-rond]}
advance:
  hours: 12
  fr: Faites tremper les haricots blancs dès la veille.
  en: Start soaking the white beans the day before.
art: {vessel: pot, plating: pool, sauce: leafy dark_green gold, toppings: [meat, beans cream]}
ingredients:
  - 1.5 kg chard | le vert seulement, haché | leaves only, chopped
  - 500 g beef | en morceaux | in pieces
  - 600 g cow_foot | nettoyé, en tronçons | cleaned and cut up
  - 180 g white_beans
  - 1 onion | haché | chopped
  - 6 clove garlic | pilé | pounded
  - 1 tbsp tabil
  - 2 tsp dried_mint
  - 0.5 tsp cinnamon
  - 110 ml olive_oil
  - 2 l water
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Desséchez les blettes 15 min dans une marmite, puis ajoutez l’huile et remuez 25 min à feu doux, jusqu’à ce qu’elles soient presque noires sans brûler.
    en: Dry out the chard in a pot for 15 min, then add the oil and stir over low heat for 25 min, until nearly black but not burnt.
  - fr: Pendant ce temps, faites bouillir fort les haricots et le pied de bœuf 10 min, puis égouttez-les.
    en: Meanwhile, boil the beans and cow foot hard for 10 min, then drain.
  - fr: Mettez les haricots et le pied sur les blettes avec le bœuf, l’oignon, l’ail, le tabil et l’eau. Couvrez et laissez confire 3 h.
    en: Put the beans and cow foot on the chard with the beef, onion, garlic, tabil and water. Cover and cook very slowly for 3 h.
  - fr: Salez, ajoutez la menthe séchée et la cannelle, puis réduisez 10 min.
    en: Season, add the dried mint and cinnamon, then reduce for 10 min.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
