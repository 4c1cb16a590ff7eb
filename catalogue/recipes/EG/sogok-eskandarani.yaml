title: {fr: Sogoq eskandarani, en: Sogok eskandarani}
aliases: [sogo’, saucisses à l’alexandrine, سجق إسكندراني]
summary:
  fr: Petites saucisses de bœuf épicées sautées à la tomate et au piment, en sandwich à la nuit tombée.
  en: Small spiced beef sausages fried with tomato and chilli, in a sandwich after dark.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 2
freezes: true
goes_with: [eg-salatet-tahina]
starch: {side: et-dabo, dish: {fr: Sogoq eskandarani, en: Sogok eskandarani}, alternatives: [eg-pain-baladi]}
art: {vessel: skillet, plating: pool, sauce: chunky red, toppings: [sausage brown, chilli green, onion]}
ingredients:
  - 450 g merguez | à la place du sogoq de bœuf | in place of beef sogok
  - 1 onion | émincé | sliced
  - 2 green_chilli optional | en biseaux | sliced on the slant
  - 3 clove garlic | hachées | chopped
  - 3 tomato | en dés | diced
  - 1 tsp baharat
  - 5 bread_roll for_starch
steps:
  - fr: Dorez les merguez 6 min à sec, puis coupez-les en bouchées dans la poêle.
    en: Brown the merguez in a dry pan for 6 min, then cut into bite-sized pieces in the pan.
  - fr: Ajoutez l’oignon, les piments et l’ail et faites sauter 4 min.
    en: Add the onion, chillies and garlic and toss for 4 min.
  - fr: Mettez les tomates et le baharat et laissez compoter 8 min, jusqu’à ce que le gras se sépare.
    en: Put in the tomatoes and baharat and cook down for 8 min, until the fat separates.
  - fr: Garnissez-en les petits pains fendus.
    en: Spoon into the split bread rolls.
    for_starch: true
