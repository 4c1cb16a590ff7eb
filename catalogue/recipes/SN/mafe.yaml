title: {fr: Mafé, en: Mafé}
aliases: [maafe, mafé yapp, sauce arachide]
summary:
  fr: Bœuf et légumes dans une sauce d’arachide épaisse, un des grands déjeuners de la semaine.
  en: Beef and vegetables in a thick peanut sauce, one of the great weekday lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 3
freezes: true
goes_with: [sn-sauce-kaani, sn-bissap, sn-ataya]
starch: {side: sn-riz-blanc, dish: {fr: Mafé, en: Mafé}, alternatives: [gn-fonio-nature, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth caramel orange, toppings: [meat, carrot, potato]}
ingredients:
  - 500 g beef | en cubes | cubed
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasé | crushed
  - 2 tbsp tomato_paste
  - 160 g peanut_paste
  - 2 carrot | en tronçons | in chunks
  - 1 sweet_potato | pelée, en gros morceaux | peeled, in large pieces
  - 1 scotch_bonnet optional
  - 1 tbsp vinegar
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Saisissez le bœuf salé 8 min dans l’huile à feu vif. Ajoutez l’oignon, l’ail et le concentré de tomate et remuez 4 min.
    en: Salt the beef and sear it in the oil over high heat for 8 min. Add the onion, garlic and tomato purée and stir for 4 min.
  - fr: Couvrez largement d’eau et laissez mijoter 45 min sous un couvercle.
    en: Cover generously with water, put on a lid and simmer for 45 min.
  - fr: Délayez la pâte d’arachide avec du bouillon chaud et versez-la dans la marmite avec les carottes, la patate douce et le piment entier.
    en: Thin the peanut paste with hot broth and pour it into the pot with the carrots, sweet potato and whole Scotch bonnet.
  - fr: Cuisez 40 min à feu doux, à découvert, en raclant le fond. La sauce est prête quand l’huile perle dessus ; ajoutez alors le vinaigre.
    en: Cook uncovered on low heat for 40 min, scraping the bottom. The sauce is ready when oil beads on top; add the vinegar then.
  - fr: Pendant ce temps, faites gonfler le riz 18 min à couvert dans une fois et demie son volume d’eau frémissante salée. Nappez-le de mafé.
    en: Meanwhile, simmer the rice, covered, for 18 min in one and a half times its volume of salted water. Ladle the mafé over it.
    for_starch: true
