title: {fr: Télibo sauce crincrin, en: Telibo with crincrin sauce}
aliases: [pâte noire, télibo wo, ninnouwi]
summary:
  fr: Pâte noire de cossettes d’igname et sauce gluante de corète, un dîner courant du centre du Bénin.
  en: Black dried-yam dough with slippery jute leaf sauce, a regular supper in central Benin.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: bj-telibo-nature, dish: {fr: Sauce crincrin, en: Crincrin sauce}, alternatives: [bj-pate-de-mais, bj-akassa-nature, bj-lafou]}
art: {vessel: enamel, plating: beside, base: ball dark_brown, sauce: leafy green, toppings: [smoked_fish, chilli green]}
ingredients:
  - 320 g yam_flour for_starch | de cossettes | from dried chips
  - 300 g jute_leaves | effeuillées | picked
  - 200 g smoked_fish | sans arêtes | boned
  - 20 g dried_shrimp
  - 1 tbsp soumbala | afitin | afitin
  - 2 green_chilli optional
  - 1 pinch potash
  - 450 ml water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Portez l’eau à ébullition avec la potasse, jetez-y la corète hachée et battez 5 min au fouet, jusqu’à ce qu’elle file.
    en: Bring the water to the boil with the potash, throw in the chopped jute leaves and whisk for 5 min, until they draw.
  - fr: Ajoutez le poisson fumé, les crevettes séchées, le soumbala et les piments fendus. Salez et laissez 10 min à petit feu, sans couvrir.
    en: Add the smoked fish, dried shrimp, locust beans and slit chillies. Season and leave on a low flame for 10 min, uncovered.
  - fr: Pendant ce temps, versez la farine d’igname dans le double de son volume d’eau bouillante et écrasez-la 8 min contre la paroi, jusqu’à ce qu’elle soit sombre et élastique.
    en: Meanwhile, pour the yam flour into double its volume of boiling water and work it against the side for 8 min, until dark and elastic.
    for_starch: true
  - fr: Servez la pâte en boules et la sauce dans un bol à part.
    en: Serve the dough in balls and the sauce in a bowl of its own.
    for_starch: true
