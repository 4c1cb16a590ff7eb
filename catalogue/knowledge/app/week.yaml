app_undo:
  questions:
    - Annuler
    - Revenir en arrière
    - Reviens en arrière
    - Undo
    - Undo a change
    - Change it back
    - Undo the last one
  fr: "Touchez « Annuler », proposé juste après le changement. Si le repas a changé de nouveau depuis, ce n’est plus possible : dites-moi quel plat remettre."
  en: "Tap “Undo”, which is offered right after the change. If the meal has changed again since, that no longer works: tell me which dish to put back."

app_lock:
  questions:
    - Verrouiller
    - Bloquer un repas
    - Bloquer un repas pour qu’il ne change pas
    - Garder certains plats
    - Le cadenas
    - Lock a meal
    - The lock
    - Keep a dish when I regenerate
    - Garder un plat quand je refais le menu
    - Garder un plat
  fr: Touchez le cadenas du plat à garder. Quand vous régénérez la semaine, les plats verrouillés ne changent pas.
  en: Tap the lock on the dish that you want to keep. When you regenerate the week, locked dishes stay.

app_habit:
  questions:
    - Une habitude
    - Un plat qui revient chaque vendredi
    - Répéter un repas
    - A habit
    - The same dish every Friday
    - The same dish every Sunday
    - Repeat a meal
  fr: Touchez ••• sur le repas, puis « En faire une habitude… ». Le plat reviendra dans chaque nouveau menu.
  en: Tap ••• on the meal, then “Make it a habit…”. The dish will come back in every new menu.

app_pots:
  questions:
    - Cuisiner pour plusieurs repas
    - Cuisiner une fois pour trois jours
    - Prévoir les restes
    - Jours de cuisine
    - Grandes marmites
    - Cook for several meals
    - Plan leftovers
    - Batch cooking
    - Cooking days
  fr: Touchez ••• sur le repas, puis « Cuisiner pour plusieurs repas… ». Pour le faire chaque semaine, cochez vos « Jours de cuisine » dans « Rythme ».
  en: Tap ••• on the meal, then “Cook for several meals…”. To do it every week, tick your “Cooking days” in “Rhythm”.

app_sides:
  questions:
    - Changer l’accompagnement
    - Changer le féculent
    - Ajouter un dessert
    - Ajouter une boisson
    - Change the side
    - Change the starch
    - Add a drink
    - Add a dessert
  fr: Touchez ••• sur le repas, puis « Accompagner de… ». Vous y choisissez le féculent, et pouvez ajouter une boisson ou un dessert.
  en: Tap ••• on the meal, then “Serve with…”. There you choose the starch, and can add a drink or a dessert.

app_meals_to_plan:
  questions:
    - Les petits-déjeuners
    - Repas à prévoir
    - Pas de midi en semaine
    - Breakfast
    - Remove breakfast from the plan
    - No lunch
    - Only dinners
    - Seulement les dîners
    - Jamais de midi en semaine
  fr: "Dans « Rythme », réglez les « Repas à prévoir » : petit-déjeuner, déjeuner et dîner. Régénérez ensuite la semaine."
  en: "In “Rhythm”, set the “Meals to plan”: breakfast, lunch and dinner. Then regenerate the week."

app_rhythm:
  questions:
    - Le rythme
    - Refaire la semaine en léger
    - Refaire la semaine en facile
    - Un menu rapide
    - A lighter week
    - A quicker week
    - Time limit
  fr: Dans « Rythme », vous pouvez demander un repas « Léger », un « Temps maximum en semaine » ou un féculent de base. Régénérez ensuite la semaine.
  en: In “Rhythm” you can ask for a “Light” meal, a “Time limit on weekdays” or a starch to build it around. Then regenerate the week.

app_ramadan:
  questions:
    - Le ramadan
    - Le mode ramadan
    - Iftar and suhoor
  fr: Activez « Ramadan » dans « Rythme », puis régénérez la semaine. Elle aura un repas avant l’aube et la rupture du jeûne, sans déjeuner.
  en: Turn on “Ramadan” in “Rhythm”, then regenerate the week. It will have a pre-dawn meal and a meal to break the fast, with no lunch.

app_variety:
  questions:
    - Moins de répétitions
    - Plus de variété
    - Style de menu
    - Tour d’Afrique
    - The same dishes
    - Fewer repeats
    - Tour of Africa
  fr: Dans « Rythme », le style « Tour d’Afrique » donne 21 plats différents, et « Comme à la maison » vos plats de tous les jours. « Moins de répétitions » évite ceux des deux dernières semaines.
  en: In “Rhythm”, the “Tour of Africa” style gives 21 different dishes, and “Like at home” your everyday ones. “Fewer repeats” avoids those of the last two weeks.

app_other_weeks:
  questions:
    - La semaine prochaine
    - La semaine suivante
    - Les semaines passées
    - Les anciens menus
    - Reprendre une semaine
    - Next week
    - Last week’s menu
    - Past weeks
    - Copy a week
    - Voir le menu de la semaine dernière
    - La semaine dernière
    - Le menu de la semaine prochaine
  fr: Dans l’onglet Semaine, passez à la semaine précédente ou suivante. Sur une semaine à prévoir, créez le menu ou touchez « Reprendre une autre semaine ».
  en: In the Week tab, go to the previous or the next week. On a week still to plan, create the menu or tap “Copy an earlier week”.

app_send_menu:
  questions:
    - Envoyer le menu
    - Partager le menu
    - Voir toute la semaine
    - Send the menu
    - Share the menu
    - See the whole week
  fr: Touchez « Toute la semaine », sous les repas du jour, pour voir les sept jours. « Envoyer le menu » les partage en message.
  en: Tap “Whole week”, under the day’s meals, to see all seven days. “Send the menu” shares them as a message.

app_eating_out:
  questions:
    - Au restaurant
    - La cantine
    - Eating outside
    - The canteen
    - Pause the plan
    - Mettre le menu en pause
    - En vacances
    - On holiday
  fr: Touchez ••• sur le repas, puis « Noter autre chose… » ou « Vider ce repas ». Il n’y aura rien à cuisiner ni à acheter pour lui.
  en: Tap ••• on the meal, then “Write something else…” or “Empty this meal”. There will be nothing to cook or buy for it.

app_servings:
  questions:
    - Des invités à un repas
    - Ajouter des invités
    - Add guests to a meal
    - Changer les portions
    - Change the servings
    - Les portions sont petites
    - Bigger portions
    - Appétit
  fr: Pour un seul repas, touchez ••• et réglez « À table », ou dites-le-moi. Le nombre habituel est dans Profil, « Foyer et goûts ». Dans « Rythme », « Appétit » règle la quantité de féculent.
  en: For one meal, tap ••• and set “At the table”, or tell me. The usual number is in Profile, “Household and tastes”. In “Rhythm”, “Appetite” sets the amount of starch.
