title: {fr: Lasopy, en: Lasopy}
aliases: [lasopy legioma]
summary:
  fr: Soupe de légumes moulinée sur un bouillon d’os, pour les soirées d’hiver d’Antsirabe.
  en: Puréed vegetable soup on a bone broth, for winter evenings in Antsirabe.
type: soup
servings: 6
minutes: 115
frequency: everyday
keeps: 3
freezes: true
art: {vessel: bowl, plating: pool, sauce: smooth orange, finish: herbs}
ingredients:
  - 500 g beef_on_bone
  - 3 carrot
  - 2 potato
  - 1 turnip
  - 1 leek
  - 120 g green_beans
  - 2 tomato
  - 2 l water
  - salt
steps:
  - fr: Faites frémir le bœuf 1 h dans l’eau salée, en ôtant l’écume.
    en: Simmer the beef in the salted water for 1 h, lifting off the scum.
  - fr: Ajoutez, en morceaux, les carottes, les pommes de terre, le navet, le poireau, les haricots verts et les tomates. Cuisez 40 min.
    en: Add the carrots, potatoes, turnip, leek, green beans and tomatoes, all cut up. Cook for 40 min.
  - fr: Retirez les os, passez la soupe au moulin et remettez-y la viande effilochée.
    en: Take out the bones, put the soup through a mill and return the shredded meat to it.
