title: {fr: Ga’at, en: Ga’at}
aliases: [gaat, akelet]
summary:
  fr: Dôme d’orge au cratère de beurre rouge, cerné de yaourt et partagé le matin à la naissance d’un enfant.
  en: A barley dome with a crater of red butter and a moat of yoghurt, shared in the morning when a child is born.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
occasions: [ceremony]
keeps: 0
goes_with: [et-buna]
art: {vessel: enamel, plating: crown, base: mash tan, toppings: [butter red]}
ingredients:
  - 300 g barley_flour
  - 850 ml water
  - 4 tbsp niter_kibbeh
  - 2 tsp berbere
  - 300 g yoghurt
  - 0.75 tsp salt
steps:
  - fr: Chauffez la farine d’orge à sec 4 min dans une marmite, juste pour la parfumer.
    en: Warm the barley flour in a dry pot for 4 min, just to bring out its scent.
  - fr: Ajoutez le sel, puis l’eau bouillante en plusieurs fois, en écrasant les grumeaux contre la paroi. Cuisez 15 min à feu doux en brassant souvent.
    en: Add the salt, then the boiling water in stages, crushing lumps against the side. Cook over low heat for 15 min, turning often.
  - fr: Montez la pâte en dôme dans un plat creux et ouvrez un cratère au sommet.
    en: Mound it into a dome in a deep dish and open a crater at the top.
  - fr: Versez-y le niter kibbeh chaud et le berbéré, entourez du yaourt battu et entamez par le bord.
    en: Pour in the hot niter kibbeh and berbere, surround with the beaten yoghurt and eat from the edge inwards.
