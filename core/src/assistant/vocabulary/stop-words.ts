import { splitWords } from '../../text';

/** Words that carry no constraint and no topic, in French, English and Pidgin. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    a e ai aie as au aux avais avait avez avoir avons c ca ce ceci cela celle celui ces cet cette chez
    d dans de des donc dont du elle elles en es est et etais etait ete etes etre eu eux ici il ils j je
    l la le les leur leurs lui m ma me meme mes moi mon n ne nos notre nous on ont ou par pour qu que
    quel qui quoi s sa se sera ses si soit sommes son sont suis sur t ta te tes toi ton tous tout
    toute toutes tres tu un une va vais vas vers vos votre vous y alors aussi bien bon bonne bons
    vraiment assez peu petit petite petits quelque quelques chose truc faut fait faire fais peux peut
    pouvez pourrais pourriez puis dois doit veux veut voulez voudrais aimerais besoin dire dis dites
    deja toujours maintenant comme car parce quand lorsque devant environ maximum max maxi plus moins
    svp deh dh hein oh eh ah o oo ooo wesh bon ben euh la quoi keh wallah pardon tantie tata tanti
    auntie aunty aunt madame maman mama please genre facon sorte possible entre jusqu apres avant
    between about am an and any anything are at be been being by can could did do does doing for from get gets
    getting go goes going got had has have he her here him his i if in into is it its just like ll
    make makes making made may me might mine must my need needs of off on one ones or our out over re
    really shall she should so some someone something still such than that the their them then there
    these they thing things this those to under up us very want was we were what when which while
    will within would you your yours also always bit good nice great little more most much less quite
    way well kind sort tell know now maybe around because after before ready pret prete tops
    u dey don na wey sef sha fit take una dem abi am oga jare ehn small hmm um ok okay help aide aidez
    avec with mais but turn turned came come comes become became devient devenu devenue mis put
  `),
);
